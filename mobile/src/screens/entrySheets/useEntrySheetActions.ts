import { type EntrySheet, isWithinCharacterLimit, MAX_NAME_LENGTH } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { useCreateEntrySheet } from '../../data/entrySheets/useCreateEntrySheet';
import { useDeleteEntrySheet } from '../../data/entrySheets/useDeleteEntrySheet';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { getSheetTitle } from './getSheetTitle';

interface EntrySheetActions {
  duplicateSheet: (entrySheet: EntrySheet) => void;
  deleteSheet: (entrySheet: EntrySheet) => Promise<void>;
}

export function useEntrySheetActions(): EntrySheetActions {
  const { t } = useTranslation();
  const duplication = useCreateEntrySheet({ onSuccess: () => showSuccess(t('entrySheets.duplicated')) });
  const deletion = useDeleteEntrySheet({ onSuccess: () => showSuccess(t('entrySheets.deleted')) });

  /** The copy belongs to no company, so the original's name is flagged wherever an answer still has it. */
  function duplicateSheet({ title, questions }: EntrySheet): void {
    const copyTitle = t('entrySheets.duplicateTitle', { title: getSheetTitle(t, title) });
    duplication.run({
      title: isWithinCharacterLimit(copyTitle, MAX_NAME_LENGTH) ? copyTitle : title,
      questions,
      companyName: '',
      postingId: null,
    });
  }

  async function deleteSheet({ id, title }: EntrySheet): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entrySheets.deleteTitle', { title: getSheetTitle(t, title) }),
      message: t('entrySheets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(id);
  }

  return { duplicateSheet, deleteSheet };
}
