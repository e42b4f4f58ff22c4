import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetVisibility } from '../../data/qr/useSetVisibility';
import { useStudentProfile } from '../../data/resume/useStudentProfile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';

export function VisibilitySwitchRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useStudentProfile().data;
  const setVisibility = useSetVisibility({
    onSuccess: (_result, visible) => showSuccess(t(visible ? 'qr.visibility.shown' : 'qr.visibility.hidden')),
  });
  const isVisible = (setVisibility.isPending ? setVisibility.input : profile?.visible) ?? false;

  async function handleChange(visible: boolean): Promise<void> {
    const isConfirmed =
      visible ||
      (await requestConfirmation({
        title: t('qr.visibility.hideTitle'),
        message: t('qr.visibility.hideMessage'),
        confirmLabel: t('qr.visibility.hide'),
        isDestructive: true,
      }));
    if (isConfirmed) setVisibility.run(visible);
  }

  return (
    <SwitchRow
      icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
      title={t('qr.visibility.title')}
      subtitle={t(isVisible ? 'qr.visibility.on' : 'qr.visibility.off')}
      value={isVisible}
      isDisabled={!profile || !isOnline}
      onChange={(visible) => void handleChange(visible)}
    />
  );
}
