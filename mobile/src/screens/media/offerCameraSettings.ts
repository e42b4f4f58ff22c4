import type { TFunction } from 'i18next';
import { Linking } from 'react-native';
import { requestConfirmation } from '../../stores/feedbackStore';

export async function offerCameraSettings(t: TFunction): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('media.cameraDenied.title'),
    message: t('media.cameraDenied.message'),
    confirmLabel: t('media.openSettings'),
  });
  if (isConfirmed) await Linking.openSettings();
}
