import type { CompanyProfileView } from '@engawa/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useCatalog } from '../../i18n/useCatalog';
import { MediaGallery } from '../media/MediaGallery';
import { ResumeDetails } from '../resume/ResumeDetails';
import { StudentHeading } from './StudentHeading';

interface StudentProfileViewProps {
  profile: CompanyProfileView;
  /** Shown between the name and the rest. */
  children?: ReactNode;
}

/** A student as a company sees them, on the recruiter's screen and in the student's own preview. */
export function StudentProfileView({ profile, children }: StudentProfileViewProps): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureLabel } = useCatalog();
  return (
    <>
      <StudentHeading student={profile} avatarSize={72} />
      <Row gap="sm" isWrapping>
        {profile.kana !== '' && <Tag icon="person-outline" label={profile.kana} />}
        {profile.prefecture && <Tag icon="location-outline" label={getPrefectureLabel(profile.prefecture)} />}
      </Row>
      {children}
      {profile.media.length > 0 && (
        <Section title={t('students.media')}>
          <MediaGallery media={profile.media} />
        </Section>
      )}
      {/* The heading already shows the job-hunt status. */}
      <ResumeDetails resume={{ ...profile, jobHuntStatus: null }} />
    </>
  );
}
