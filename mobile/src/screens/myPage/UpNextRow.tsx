import { buildThreadId, type UpNextItem } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../i18n/useDateFormat';
import { PostingStatusTag } from '../postings/PostingStatusTag';

export function UpNextRow({ item }: { item: UpNextItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAs, formatRelativeDay } = useDateFormat();
  // A deadline is a calendar date, which must not shift with the device's time zone.
  const date = item.kind === 'deadline' ? item.posting.deadline : item.dueAt;

  function describeSchedule({ isOnline, location }: { isOnline: boolean; location: string }): string {
    const start = `${formatRelativeDay(item.dueAt, 'shortDate')} ${formatAs(item.dueAt, 'time')}`;
    return `${start} · ${isOnline ? t('meetings.online') : location}`;
  }

  function buildRowProps(): ComponentProps<typeof ListRow> {
    if (item.kind === 'meeting') {
      const { kind, companyName, companyId, studentId } = item.meeting;
      return {
        title: t(`myPage.upNext.${kind}`, { companyName }),
        subtitle: describeSchedule(item.meeting),
        onPress: () => navigation.navigate('Chat', { threadId: buildThreadId(companyId, studentId) }),
      };
    }
    if (item.kind === 'event') {
      return {
        title: item.event.title,
        subtitle: describeSchedule(item.event),
        onPress: () => navigation.navigate('EventDetail', { eventId: item.id }),
      };
    }
    if (item.kind === 'deadline') {
      return {
        title: t('myPage.upNext.deadline', { title: item.posting.title }),
        subtitle: t('myPage.upNext.deadlineDetail'),
        trailing: <PostingStatusTag posting={item.posting} />,
        onPress: () => navigation.navigate('PostingDetail', { postingId: item.id }),
      };
    }
    return {
      title: t('myPage.upNext.offer', { companyName: item.offer.companyName }),
      subtitle: t('myPage.upNext.offerDetail'),
      onPress: () => navigation.navigate('StudentTabs', { screen: 'Offers', params: { segment: 'offer' } }),
    };
  }

  return (
    <ListRow
      {...buildRowProps()}
      leading={<DateTile weekday={formatAs(date, 'weekday')} day={formatAs(date, 'dayOfMonth')} />}
    />
  );
}
