import { isSectionComplete, type Resume, RESUME_SECTIONS } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { buildResumeDraftKey } from '../../data/resume/resumeDrafts';
import { useDraftStore } from '../../stores/draftStore';

/** Names what the PDF lacks: a section whose draft is invalid, or else basic info that is incomplete. */
export function MissingContentNotice({ resume }: { resume: Resume }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidSection = useDraftStore(({ drafts }) =>
    RESUME_SECTIONS.find((section) => drafts[buildResumeDraftKey(section)]?.fields === null),
  );
  if (!invalidSection && isSectionComplete(resume, 'basicInfo')) return null;

  const section = invalidSection ?? 'basicInfo';
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={t(invalidSection ? 'resumePdf.invalidSection' : 'resumePdf.incompleteSection', {
        section: t(`resume.sections.${section}.title`),
      })}
      action={{ label: t('common.edit'), onPress: () => navigation.navigate('ResumeSection', { section }) }}
    />
  );
}
