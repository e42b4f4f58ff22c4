import {
  type ApplicationCounts,
  getStatusCounts,
  type Posting,
  sortByApplicationCounts,
  sumStatusCounts,
} from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Column } from '../../../components/Column';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { usePublishedPostings } from '../../../data/postings/useCompanyPostings';
import { SectionError } from '../../companies/SectionError';

interface PostingSheetProps {
  counts: ApplicationCounts | null;
  selectedPosting: Posting;
  onSelect: (posting: Posting) => void;
  onClose: () => void;
}

/** Reads every published posting, so mount it only while it is open. */
export function PostingSheet({
  counts,
  selectedPosting,
  onSelect,
  onClose,
}: PostingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: postings, error, refetch } = usePublishedPostings(selectedPosting.companyId);

  function renderRow(posting: Posting): ReactElement {
    const statusCounts = getStatusCounts(counts, posting.id);
    const newCount = statusCounts.submitted;
    return (
      <ChoiceRow
        key={posting.id}
        variant="plain"
        title={posting.title}
        subtitle={[
          t(`catalog.employmentType.${posting.employmentType}`),
          t('applications.company.applicationCount', { count: sumStatusCounts(statusCounts) }),
        ].join(' · ')}
        trailing={
          newCount > 0 && <Tag tone="accent" label={t('applications.company.newCount', { newCount })} />
        }
        isSelected={posting.id === selectedPosting.id}
        onPress={() => onSelect(posting)}
      />
    );
  }

  function renderContent(): ReactElement {
    if (postings) return <Column>{sortByApplicationCounts(postings, counts).map(renderRow)}</Column>;
    return error ? <SectionError error={error} onRetry={refetch} /> : <Skeleton shape="row" count={3} />;
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('applications.company.choosePosting')}>
      {renderContent()}
    </Sheet>
  );
}
