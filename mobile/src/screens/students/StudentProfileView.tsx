import type { CompanyProfileView } from '@engawa/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { MediaGallery } from '../media/MediaGallery';
import { ResumeDetails } from '../resume/ResumeDetails';
import { ProfileHeader } from './ProfileHeader';

interface StudentProfileViewProps {
  profile: CompanyProfileView;
  /** Shown between the name and the rest. */
  children?: ReactNode;
}

/** A student as a company sees them, on the recruiter's screen and in the student's own preview. */
export function StudentProfileView({ profile, children }: StudentProfileViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ProfileHeader profile={profile} />
      {children}
      {profile.media.length > 0 && (
        <Section title={t('students.media')}>
          <MediaGallery media={profile.media} />
        </Section>
      )}
      {/* The header already shows the job-hunt status. */}
      <ResumeDetails resume={{ ...profile, jobHuntStatus: null }} />
    </>
  );
}
