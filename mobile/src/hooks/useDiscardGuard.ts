import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../stores/feedbackStore';

/** For a form that keeps no draft: asks before the screen closes while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    void requestConfirmation({
      title: t('navigation.discard.title'),
      message: t('navigation.discard.message'),
      confirmLabel: t('navigation.discard.confirm'),
      cancelLabel: t('navigation.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
