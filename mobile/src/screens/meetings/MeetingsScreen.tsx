import { buildThreadId, type ConfirmedMeeting } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMemberSession } from '../../data/auth/useSession';
import { useMeetingList } from '../../data/meetings/useUpcomingMeetings';
import { useDateFormat } from '../../i18n/useDateFormat';
import type { ScreenProps } from '../../navigation/rootParams';
import { useCounterpartName } from '../chat/useCounterpartName';
import { AddToCalendarButton } from './AddToCalendarButton';
import { CancelMeetingButton } from './CancelMeetingButton';
import { MeetingFact } from './MeetingFact';
import { useCalendarEntry } from './useCalendarEntry';
import { useMeetingText } from './useMeetingText';
import { useTimeRange } from './useTimeRange';

function UpcomingMeetingCard({ meeting }: { meeting: ConfirmedMeeting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAs, formatRelativeDay } = useDateFormat();
  const { describeMeeting } = useMeetingText();
  const name = useCounterpartName()(meeting);
  const timeRange = useTimeRange(meeting);
  const calendarEntry = useCalendarEntry()(meeting);
  const { startsAt, companyId, studentId, recruiterName } = meeting;

  return (
    <Card>
      <Touchable
        accessibilityHint={t('meetings.openChat')}
        onPress={() => navigation.navigate('Chat', { threadId: buildThreadId(companyId, studentId) })}
      >
        <Row gap="md">
          <DateTile weekday={formatAs(startsAt, 'weekday')} day={formatAs(startsAt, 'dayOfMonth')} />
          <Column isFlexible>
            <Text variant="heading">{name}</Text>
            <Text variant="label">
              {formatRelativeDay(startsAt)} · {timeRange}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Touchable>
      <Column gap="sm">
        <MeetingFact icon="cafe-outline" text={describeMeeting(meeting)} />
        {recruiterName !== '' && (
          <MeetingFact icon="person-outline" text={t('meetings.host', { name: recruiterName })} />
        )}
        <MeetingFact
          icon={meeting.isOnline ? 'videocam-outline' : 'location-outline'}
          text={meeting.location}
        />
      </Column>
      <Column gap="sm">
        <AddToCalendarButton entry={calendarEntry} />
        <CancelMeetingButton key={meeting.id} meeting={meeting} />
      </Column>
    </Card>
  );
}

export function MeetingsScreen({ navigation }: ScreenProps<'Meetings'>): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const meetings = useMeetingList();

  function openTalk(): void {
    navigation.popTo(role === 'student' ? 'StudentTabs' : 'RecruiterTabs', { screen: 'Talk' });
  }

  return (
    <Screen title={t('meetings.title')} isScrollable={false}>
      <PagedList
        list={meetings}
        keyExtractor={(meeting) => meeting.id}
        renderItem={(meeting) => <UpcomingMeetingCard meeting={meeting} />}
        skeleton="card"
        empty={
          <EmptyState
            icon="calendar"
            title={t('meetings.empty.title')}
            message={t('meetings.empty.message')}
            action={{ label: t('meetings.empty.action'), onPress: openTalk }}
          />
        }
      />
    </Screen>
  );
}
