import { EMPTY_STUDENT_FILTERS } from '@engawa/core';
import { createFilterStore } from './createFilterStore';

export const {
  useStore: useStudentFilterStore,
  updateFilters: updateStudentFilters,
  setKeywordInput: setStudentKeywordInput,
  clearFilters: clearStudentFilters,
} = createFilterStore(EMPTY_STUDENT_FILTERS);
