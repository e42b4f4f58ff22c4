import {
  buildResumeSnapshot,
  EMPTY_RESUME,
  isSectionComplete,
  type Resume,
  type ResumeSectionName,
} from '@engawa/core';
import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useStudentSession } from '../../../data/auth/useSession';
import { useLoadedProfile } from '../../../data/resume/useLoadedProfile';
import { PersonalDetails } from '../PersonalDetails';
import { ResumeDetails } from '../ResumeDetails';

const SECTION_FIELDS: Record<Exclude<ResumeSectionName, 'basicInfo'>, (keyof Resume)[]> = {
  education: ['education'],
  workHistory: ['workHistory', 'hasNoWorkHistory'],
  qualifications: ['qualifications', 'hasNoQualifications'],
  selfPr: ['selfPr'],
  jobHuntStatus: ['jobHuntStatus'],
  criteria: ['criteria'],
  motivation: ['motivation', 'requests'],
};

/** One section as the server has it, read-only. */
export function StoredSection({ section }: { section: ResumeSectionName }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useStudentSession();
  const profile = useLoadedProfile();

  if (section === 'basicInfo') {
    return (
      <>
        <Text variant="heading">{profile.fullName}</Text>
        <PersonalDetails resume={buildResumeSnapshot(profile, phone)} />
      </>
    );
  }
  if (!isSectionComplete(profile, section))
    return <Text color="muted">{t('resume.drafts.storedEmpty')}</Text>;
  return <ResumeDetails resume={{ ...EMPTY_RESUME, ...pick(profile, SECTION_FIELDS[section]) }} />;
}
