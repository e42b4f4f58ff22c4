import { EMPTY_SEARCH_FILTERS } from '@engawa/core';
import { createFilterStore } from './createFilterStore';

export const {
  useStore: useSearchFilterStore,
  updateFilters: updateSearchFilters,
  setKeywordInput,
  clearFilters: clearSearchFilters,
} = createFilterStore(EMPTY_SEARCH_FILTERS);
