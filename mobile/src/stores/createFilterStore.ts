import { isWithinCharacterLimit, MAX_KEYWORD_LENGTH } from '@engawa/core';
import { debounce } from 'es-toolkit/function';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { registerAccountReset } from './createPersistedStore';

const KEYWORD_DEBOUNCE_MS = 250;

interface FilterState<Filters> {
  /** As typed. `filters.keyword` follows it after a pause, so that a keystroke re-renders only the field. */
  keywordInput: string;
  filters: Filters;
}

interface FilterStore<Filters> {
  useStore: UseBoundStore<StoreApi<FilterState<Filters>>>;
  updateFilters: (changes: Partial<Filters>) => void;
  setKeywordInput: (keywordInput: string) => void;
  clearFilters: () => void;
}

/** The filters of a search screen. They last until the app closes or the user logs out. */
export function createFilterStore<Filters extends { keyword: string }>(
  emptyFilters: Filters,
): FilterStore<Filters> {
  const useStore = create<FilterState<Filters>>(() => ({ keywordInput: '', filters: emptyFilters }));

  const applyKeyword = debounce(
    (keyword: string) => useStore.setState(({ filters }) => ({ filters: { ...filters, keyword } })),
    KEYWORD_DEBOUNCE_MS,
  );

  function updateFilters(changes: Partial<Filters>): void {
    useStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
  }

  function setKeywordInput(keywordInput: string): void {
    useStore.setState({ keywordInput });
    if (isWithinCharacterLimit(keywordInput, MAX_KEYWORD_LENGTH)) applyKeyword(keywordInput.trim());
  }

  function clearFilters(): void {
    applyKeyword.cancel();
    useStore.setState(useStore.getInitialState());
  }

  registerAccountReset(clearFilters);
  return { useStore, updateFilters, setKeywordInput, clearFilters };
}
