import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/feedbackStore';
import { type Action, useAction } from '../useAction';
import { type BaseValues, EditConflictError } from './editConflict';

interface SharedEditOptions<Input> {
  getBaseValues: () => BaseValues;
  /** Calls `assertNoEditConflict` in its transaction. */
  saveEdit: (input: Input, baseValues: BaseValues) => Promise<void>;
  onSaved: (input: Input) => void;
}

/** Saves a form that colleagues edit too, and asks before it replaces what one of them has saved. */
export function useSharedEdit<Input>({
  getBaseValues,
  saveEdit,
  onSaved,
}: SharedEditOptions<Input>): Action<Input> {
  const { t } = useTranslation();

  /** Returns whether `input` was saved. */
  async function saveOrConfirm(input: Input): Promise<boolean> {
    try {
      await saveEdit(input, getBaseValues());
      return true;
    } catch (error) {
      if (!(error instanceof EditConflictError)) throw error;
    }
    const isConfirmed = await requestConfirmation({
      title: t('companies.editConflict.title'),
      message: t('companies.editConflict.message'),
      confirmLabel: t('companies.editConflict.replace'),
      cancelLabel: t('companies.editConflict.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) await saveEdit(input, null);
    return isConfirmed;
  }

  return useAction(saveOrConfirm, {
    onSuccess: (isSaved, input) => {
      if (isSaved) onSaved(input);
    },
  });
}
