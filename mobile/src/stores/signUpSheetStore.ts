import { create } from 'zustand';
import { registerAccountReset } from './createPersistedStore';

/** What a guest tried to do. It titles the sign-up sheet. */
export type GatedAction =
  'apply' | 'wantToTalk' | 'bookmark' | 'staff' | 'events' | 'offers' | 'talk' | 'resume' | 'myPage';

export const useSignUpSheetStore = create<{ gatedAction: GatedAction | null }>(() => ({ gatedAction: null }));

export function openSignUpSheet(gatedAction: GatedAction): void {
  useSignUpSheetStore.setState({ gatedAction });
}

export function closeSignUpSheet(): void {
  useSignUpSheetStore.setState({ gatedAction: null });
}

registerAccountReset(closeSignUpSheet);
