import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPhoto } from '../../../data/resume/useSetPhoto';
import { requestConfirmation } from '../../../stores/feedbackStore';
import { MediaField } from '../../media/MediaField';
import type { EditorProps } from './EditorScreen';

/** Saves apart from the form, so that an invalid field does not hold back a finished upload. */
export function PhotoField({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const setPhoto = useSetPhoto();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('resume.photoRemoval.title'),
      message: t('resume.photoRemoval.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) setPhoto.run(null);
  }

  return (
    <MediaField
      label={t('resume.fields.photo')}
      hint={t('resume.hints.photo')}
      isOptional
      kind="image"
      shape="portrait"
      owner={{ type: 'students', id: profile.id }}
      storageKey={profile.photoKey}
      onChange={(photoKey) => (photoKey === null ? void confirmRemoval() : setPhoto.run(photoKey))}
    />
  );
}
