import type { EntrySheetContent } from '@engawa/core';

export function getSheetProgress({ questions }: EntrySheetContent): {
  answeredCount: number;
  questionCount: number;
} {
  return {
    answeredCount: questions.filter(({ a }) => a.trim() !== '').length,
    questionCount: questions.length,
  };
}
