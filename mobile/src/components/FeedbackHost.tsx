import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useFeedbackStore } from '../stores/feedbackStore';
import { ConfirmationDialog } from './ConfirmationDialog';
import { FadeInView } from './FadeInView';
import { FeedbackSnackbar } from './FeedbackSnackbar';

/** Render once, inside ThemeProvider. */
export function FeedbackHost(): ReactElement {
  const { snackbar, confirmation } = useFeedbackStore();
  return (
    <Portal>
      {snackbar && <FeedbackSnackbar key={snackbar.id} snackbar={snackbar} />}
      {confirmation && (
        <FadeInView style={StyleSheet.absoluteFill}>
          <ConfirmationDialog request={confirmation} />
        </FadeInView>
      )}
    </Portal>
  );
}
