import { omit } from 'es-toolkit/object';
import { create } from 'zustand';

/** The heights of the bars that are on screen above the bottom inset. */
const useBottomBarStore = create<{ heightsById: Record<string, number> }>(() => ({ heightsById: {} }));

export function setBottomBarHeight(barId: string, height: number): void {
  useBottomBarStore.setState(({ heightsById }) => ({ heightsById: { ...heightsById, [barId]: height } }));
}

export function removeBottomBar(barId: string): void {
  useBottomBarStore.setState(({ heightsById }) => ({ heightsById: omit(heightsById, [barId]) }));
}

export function useMaxBottomBarHeight(): number {
  return useBottomBarStore(({ heightsById }) => Math.max(0, ...Object.values(heightsById)));
}
