import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useFeedbackStore } from '../stores/feedbackStore';
import { ConfirmationDialog } from './ConfirmationDialog';
import { FeedbackSnackbar } from './FeedbackSnackbar';

/** Render once, inside ThemeProvider. */
export function FeedbackHost(): ReactElement {
  const { snackbar, confirmation } = useFeedbackStore();
  return (
    <Portal>
      {snackbar && <FeedbackSnackbar key={snackbar.id} snackbar={snackbar} />}
      {confirmation && <ConfirmationDialog request={confirmation} />}
    </Portal>
  );
}
