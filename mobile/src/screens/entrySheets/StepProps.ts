import type { EntrySheetFields } from '@engawa/core';
import type { Control } from 'react-hook-form';
import type { EntrySheetSource } from '../../data/entrySheets/entrySheetDrafts';

export interface StepProps {
  entrySheetId: string;
  source: EntrySheetSource;
  control: Control<EntrySheetFields, unknown, EntrySheetFields>;
  /** Null shows the review. */
  onShowQuestion: (questionIndex: number | null) => void;
}
