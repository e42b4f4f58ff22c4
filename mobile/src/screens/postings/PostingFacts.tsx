import type { Posting } from '@engawa/core';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCatalog } from '../../i18n/useCatalog';
import { useDateFormat } from '../../i18n/useDateFormat';
import { PostingStatusTag } from './PostingStatusTag';

export function PostingFacts({ posting }: { posting: Posting }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const prefecture = useCatalog().getPrefectureLabel(posting.prefecture);
  const [payHeadline] = posting.terms.pay.split('\n');
  const gradYears = posting.gradYears.map((year) => t('catalog.gradYear', { year })).join(' · ');

  function formatDate(date: string): string {
    return formatAs(date, isThisYear(parseISO(date)) ? 'dateWithWeekday' : 'dateWithYear');
  }

  function formatInternshipDates(): string | null {
    const { internshipStartDate: start, internshipEndDate: end } = posting;
    if (start && end) {
      return start === end
        ? formatDate(start)
        : t('postings.detail.dateRange', { startDate: formatDate(start), endDate: formatDate(end) });
    }
    if (start) return t('postings.detail.fromDate', { date: formatDate(start) });
    return end && t('postings.detail.untilDate', { date: formatDate(end) });
  }

  const internshipDates = formatInternshipDates();
  return (
    <ListGroup>
      <ListRow
        icon="briefcase-outline"
        title={t(`catalog.jobType.${posting.jobType}`)}
        subtitle={t('postings.field.jobType')}
      />
      <ListRow
        icon="location-outline"
        title={posting.isRemote ? t('postings.detail.remoteLocation', { prefecture }) : prefecture}
        subtitle={t('postings.field.location')}
      />
      {!!payHeadline && (
        <ListRow icon="wallet-outline" title={payHeadline} subtitle={t('postings.term.pay')} />
      )}
      <ListRow
        icon="time-outline"
        title={posting.deadline ? formatDate(posting.deadline) : t('postings.detail.noDeadline')}
        subtitle={t('postings.field.deadline')}
        trailing={<PostingStatusTag posting={posting} />}
      />
      {!!internshipDates && (
        <ListRow
          icon="calendar-outline"
          title={internshipDates}
          subtitle={t('postings.field.internshipDates')}
        />
      )}
      <ListRow
        icon="school-outline"
        title={gradYears || t('postings.detail.anyGradYear')}
        subtitle={t('postings.field.gradYears')}
      />
    </ListGroup>
  );
}
