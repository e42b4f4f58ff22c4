import { resumeSchema } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { writeDraftValues } from '../../../data/drafts/draftSource';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { useDraftedPart } from '../../../data/resume/useDraftedPart';
import { DraftNotice } from '../../drafts/DraftNotice';
import { MediaField } from '../../media/MediaField';
import type { EditorProps } from './EditorScreen';

const schema = resumeSchema.pick({ photoKey: true });

/** Writes its draft without a form, because an upload can finish after the screen has closed. */
export function PhotoField({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const source = {
    ...buildResumeDraftTarget(profile, 'photo'),
    schema,
    savedValues: { photoKey: profile.photoKey },
  };
  return (
    <>
      <MediaField
        label={t('resume.fields.photo')}
        hint={t('resume.hints.photo')}
        isOptional
        kind="image"
        shape="portrait"
        owner={{ type: 'students', id: profile.id }}
        storageKey={useDraftedPart(profile, 'photo').photoKey}
        onChange={(photoKey) => writeDraftValues(source, { photoKey })}
      />
      <DraftNotice draftKey={source.draftKey} />
    </>
  );
}
