import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { create } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  /** Differs between consecutive messages, so that each one gets its full display duration. */
  id: number;
  kind: 'success' | 'failure';
  message: string;
  action?: SnackbarAction;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  snackbar: SnackbarMessage | null;
  confirmation: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ snackbar: null, confirmation: null }));

function showSnackbar(content: Omit<SnackbarMessage, 'id'>): void {
  useFeedbackStore.setState(({ snackbar }) => ({ snackbar: { ...content, id: (snackbar?.id ?? 0) + 1 } }));
}

export function showSuccess(message: string): void {
  showSnackbar({ kind: 'success', message });
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function showFailure(message: string, action?: SnackbarAction): void {
  showSnackbar({ kind: 'failure', message, action });
}

export function dismissSnackbar(): void {
  useFeedbackStore.setState({ snackbar: null });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

/** Resolves to false when the dialog is cancelled, dismissed or replaced by a later request. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useFeedbackStore.setState({ confirmation: { ...request, resolve } }));
}
