import type { TFunction } from 'i18next';
import { requestConfirmation } from '../../stores/feedbackStore';

/** Resolves to true at once when there is no text to lose. */
export async function confirmReplacement(t: TFunction, currentText: string): Promise<boolean> {
  if (currentText.trim() === '') return true;
  return requestConfirmation({
    title: t('guidance.replace.title'),
    message: t('guidance.replace.message'),
    confirmLabel: t('guidance.replace.confirm'),
    isDestructive: true,
  });
}
