import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMemberSession } from '../../data/auth/useSession';
import { useThreadRecruiter } from '../../data/chat/useThreadRecruiter';
import { useDateFormat } from '../../i18n/useDateFormat';
import { SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';
import { MeetingCard } from '../meetings/MeetingCard';
import type { DisplayedMessage, MessageRow } from './buildChatRows';
import { useChat } from './ChatContext';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 30;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + SPACING.sm;

function RecruiterName({ recruiterId }: { recruiterId: string }): ReactElement {
  const { t } = useTranslation();
  const recruiter = useThreadRecruiter(useChat().threadId, recruiterId);
  return (
    <Text variant="micro" color="muted" numberOfLines={1}>
      {/* While the name loads, a no-break space holds the line's height. */}
      {recruiter === null ? t('chat.deletedUser') : (recruiter?.displayName ?? '\u00A0')}
    </Text>
  );
}

function RecruiterAvatar({ recruiterId }: { recruiterId: string }): ReactElement {
  const recruiter = useThreadRecruiter(useChat().threadId, recruiterId);
  return (
    <StoredAvatar
      name={recruiter?.displayName ?? ''}
      photoKey={recruiter?.photoKey ?? null}
      size={AVATAR_SIZE}
    />
  );
}

function SenderAvatar({ message }: { message: DisplayedMessage }): ReactElement {
  const { studentName, studentPhotoKey } = useChat();
  if (message.senderRole === 'recruiter') return <RecruiterAvatar recruiterId={message.senderId} />;
  return <StoredAvatar name={studentName} photoKey={studentPhotoKey} size={AVATAR_SIZE} />;
}

function DeliveryStatus({
  message,
  isOwnSide,
}: {
  message: DisplayedMessage;
  isOwnSide: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const { delivery, originKind, sentAt } = message;
  const hasTime = originKind === undefined && (delivery === 'sent' || delivery === 'read');
  return (
    <Column align={isOwnSide ? 'flex-end' : 'flex-start'} style={styles.status}>
      {(delivery === 'read' || delivery === 'sending') && (
        <Text variant="micro" color="muted">
          {t(`chat.${delivery}`)}
        </Text>
      )}
      {hasTime && (
        <Text variant="micro" color="muted">
          {formatAs(sentAt, 'time')}
        </Text>
      )}
    </Column>
  );
}

/** The viewer's side, colleagues included, is on the right. */
export function MessageRowView({
  row: { message, isGroupStart, isGroupEnd },
}: {
  row: MessageRow;
}): ReactElement {
  const { userId, status: role } = useMemberSession();
  const { threadId } = useChat();
  const { senderId, senderRole, meetingEvent } = message;
  const isOwnSide = senderRole === role;
  const hasName = isGroupStart && senderRole === 'recruiter' && senderId !== userId;

  return (
    <Column gap="xs" style={isGroupEnd ? styles.groupEnd : styles.groupMiddle}>
      {hasName && (
        <View style={isOwnSide ? styles.ownName : styles.counterpartName}>
          <RecruiterName recruiterId={senderId} />
        </View>
      )}
      <Row align="flex-end" style={isOwnSide && styles.ownSide}>
        <View style={!isOwnSide && styles.avatarColumn}>
          {!isOwnSide && isGroupEnd && <SenderAvatar message={message} />}
        </View>
        {meetingEvent ? (
          // Rows are recycled, and a card must not inherit another's selected time.
          <MeetingCard key={meetingEvent.meetingId} threadId={threadId} meetingId={meetingEvent.meetingId} />
        ) : (
          <>
            <MessageBubble message={message} isOwnSide={isOwnSide} hasTail={isGroupEnd} />
            <DeliveryStatus message={message} isOwnSide={isOwnSide} />
          </>
        )}
      </Row>
      {message.delivery === 'failed' && <FailedMessageActions messageId={message.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  groupMiddle: { paddingBottom: SPACING.xs },
  groupEnd: { paddingBottom: 10 },
  ownSide: { flexDirection: 'row-reverse' },
  ownName: { alignItems: 'flex-end' },
  counterpartName: { paddingLeft: AVATAR_COLUMN_WIDTH },
  avatarColumn: { width: AVATAR_COLUMN_WIDTH },
  // As wide as "Sending", so that the bubble does not rewrap when its status changes.
  status: { minWidth: 54, paddingHorizontal: 6 },
});
