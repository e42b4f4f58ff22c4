import { getOpenTimes, isConfirmedMeeting, isMeetingActive, type Meeting, type Role } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useMemberSession } from '../../data/auth/useSession';
import { useMeeting } from '../../data/meetings/useMeeting';
import { requireData } from '../../data/useLiveQuery';
import { useNow } from '../../hooks/useNow';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACING } from '../../theme/tokens';
import { ClosureNotice } from '../account/ClosureNotice';
import { LinkedText } from '../chat/LinkedText';
import { AddToCalendarButton } from './AddToCalendarButton';
import { CancelMeetingButton } from './CancelMeetingButton';
import { TimeOption } from './TimeOption';
import { TimeSelector } from './TimeSelector';
import { useCalendarEntry } from './useCalendarEntry';
import { useMeetingText } from './useMeetingText';

/** At normal text size. */
const MAX_CARD_WIDTH = 284;

type CardState = 'pick' | 'waiting' | 'unavailable' | 'confirmed' | 'ended' | 'declined' | 'cancelled';

function getCardState(meeting: Meeting, role: Role, nowMs: number): CardState {
  if (meeting.status === 'confirmed') return isMeetingActive(meeting, nowMs) ? 'confirmed' : 'ended';
  if (meeting.status !== 'proposed') return meeting.status;
  if (getOpenTimes(meeting, nowMs).length === 0) return 'unavailable';
  return role === 'student' ? 'pick' : 'waiting';
}

function MeetingDetails({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const { describeMeeting } = useMeetingText();
  const buildCalendarEntry = useCalendarEntry();
  const nowMs = useNow().getTime();
  const state = getCardState(meeting, useMemberSession().status, nowMs);
  const openTimes = getOpenTimes(meeting, nowMs);
  const isProposal = state === 'pick' || state === 'waiting';
  const isConfirmed = state === 'confirmed';
  const isActive = isProposal || isConfirmed;

  return (
    <>
      <Column gap="xs">
        <Row gap="sm">
          <Icon
            name={isConfirmed ? 'checkmark-circle' : 'calendar'}
            size={18}
            color={isConfirmed ? 'success' : isProposal ? 'accent' : 'muted'}
          />
          <Text weight="medium" color={isActive ? 'text' : 'muted'}>
            {t(
              meeting.cancelledBy
                ? `meetings.cancelledBy.${meeting.cancelledBy}`
                : `meetings.heading.${state}`,
            )}
          </Text>
        </Row>
        {meeting.startsAt !== null && (
          <Text
            variant="heading"
            color={isActive ? 'text' : 'muted'}
            style={state === 'cancelled' && styles.cancelledTime}
          >
            {formatAs(meeting.startsAt, 'dateTime')}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {describeMeeting(meeting)}
        </Text>
        {/* The address helps to pick a time. A link is of use only once there is one. */}
        {(isConfirmed || (isProposal && !meeting.isOnline)) && (
          <LinkedText variant="caption" color="muted" text={meeting.location} />
        )}
      </Column>
      <ClosureNotice closureReason={meeting.closureReason} />
      {state === 'pick' && meeting.kind === 'interview' && (
        <Tag tone="offer" icon="information-circle" label={t('meetings.interviewNotice')} />
      )}
      {state === 'pick' && <TimeSelector meeting={meeting} times={openTimes} />}
      {state === 'waiting' && openTimes.map((time) => <TimeOption key={time} time={time} />)}
      {isConfirmed && isConfirmedMeeting(meeting) && (
        <AddToCalendarButton entry={buildCalendarEntry(meeting)} />
      )}
      {(isConfirmed || state === 'waiting') && <CancelMeetingButton meeting={meeting} />}
    </>
  );
}

/** A meeting in its current state, at the place in the chat where it was proposed. */
export function MeetingCard({ threadId, meetingId }: { threadId: string; meetingId: string }): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { fontScale } = useWindowDimensions();
  const { data: meeting, error } = requireData(useMeeting(threadId, meetingId));
  const placeholder = error ? <Text color="muted">{getErrorMessage(error)}</Text> : <Spinner />;
  return (
    <Card style={[styles.card, { maxWidth: MAX_CARD_WIDTH * fontScale }]}>
      {meeting ? <MeetingDetails meeting={meeting} /> : placeholder}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm, marginTop: SPACING.xs, padding: 14 },
  cancelledTime: { textDecorationLine: 'line-through' },
});
