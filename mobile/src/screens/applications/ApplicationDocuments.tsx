import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ApplicationContent } from '../../data/applications/applicationWrites';
import { EntrySheetDetails } from '../entrySheets/EntrySheetDetails';
import { MediaGallery } from '../media/MediaGallery';
import { ResumeDetails } from '../resume/ResumeDetails';

const DOCUMENT_NAMES = ['resume', 'entrySheet'] as const;

/** The copies in an application. The student's review and the recruiter's screen both show this. */
export function ApplicationDocuments({ resume, entrySheet }: ApplicationContent): ReactElement {
  const { t } = useTranslation();
  const [documentName, setDocumentName] = useState<(typeof DOCUMENT_NAMES)[number]>('resume');
  const options = DOCUMENT_NAMES.map((value) => ({ value, label: t(`applications.${value}`) }));
  return (
    <Column gap="lg">
      {entrySheet && <SegmentedControl options={options} value={documentName} onChange={setDocumentName} />}
      {entrySheet && documentName === 'entrySheet' ? (
        <EntrySheetDetails entrySheet={entrySheet} />
      ) : (
        <>
          <ResumeDetails resume={resume} />
          {resume.media.length > 0 && (
            <Section title={t('applications.media')}>
              <MediaGallery media={resume.media} />
            </Section>
          )}
        </>
      )}
    </Column>
  );
}
