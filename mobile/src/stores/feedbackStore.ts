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

/** A dialog is `dismissed` by a tap outside it, the back button or a later request. */
type Decision = 'confirmed' | 'declined' | 'dismissed';

interface FeedbackState {
  snackbar: SnackbarMessage | null;
  confirmation: (ConfirmationRequest & { resolve: (decision: Decision) => void }) | null;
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

export function resolveConfirmation(decision: Decision): void {
  useFeedbackStore.getState().confirmation?.resolve(decision);
  useFeedbackStore.setState({ confirmation: null });
}

/** For a dialog whose second button does something too. */
export function requestDecision(request: ConfirmationRequest): Promise<Decision> {
  resolveConfirmation('dismissed');
  return new Promise((resolve) => useFeedbackStore.setState({ confirmation: { ...request, resolve } }));
}

export async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return (await requestDecision(request)) === 'confirmed';
}
