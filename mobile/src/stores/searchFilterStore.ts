import {
  EMPTY_SEARCH_FILTERS,
  isWithinCharacterLimit,
  MAX_KEYWORD_LENGTH,
  type SearchFilters,
} from '@engawa/core';
import { debounce } from 'es-toolkit/function';
import { create } from 'zustand';
import { registerAccountReset } from './createPersistedStore';

const KEYWORD_DEBOUNCE_MS = 250;

interface SearchFilterState {
  /** As typed. `filters.keyword` follows it after a pause, so that a keystroke re-renders only the field. */
  keywordInput: string;
  filters: SearchFilters;
}

export const useSearchFilterStore = create<SearchFilterState>(() => ({
  keywordInput: '',
  filters: EMPTY_SEARCH_FILTERS,
}));

export function updateSearchFilters(changes: Partial<SearchFilters>): void {
  useSearchFilterStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

const applyKeyword = debounce((keyword: string) => updateSearchFilters({ keyword }), KEYWORD_DEBOUNCE_MS);

export function setKeywordInput(keywordInput: string): void {
  useSearchFilterStore.setState({ keywordInput });
  if (isWithinCharacterLimit(keywordInput, MAX_KEYWORD_LENGTH)) applyKeyword(keywordInput.trim());
}

export function clearSearchFilters(): void {
  applyKeyword.cancel();
  useSearchFilterStore.setState({ keywordInput: '', filters: EMPTY_SEARCH_FILTERS });
}

registerAccountReset(clearSearchFilters);
