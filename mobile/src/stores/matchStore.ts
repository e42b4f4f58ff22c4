import type { Pair } from '@engawa/core';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { create } from 'zustand';
import { registerAccountReset } from './createPersistedStore';

/** The match that is being celebrated. */
export const useMatchStore = create<{ pair: Pair | null }>(() => ({ pair: null }));

export function showMatchCelebration(pair: Pair): void {
  useMatchStore.setState({ pair });
  void notificationAsync(NotificationFeedbackType.Success);
}

export function dismissMatchCelebration(): void {
  useMatchStore.setState({ pair: null });
}

registerAccountReset(dismissMatchCelebration);
