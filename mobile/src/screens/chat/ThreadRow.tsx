import { buildPreviewText, type Thread, UNREAD_COUNT_FIELDS } from '@engawa/core';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { CountBadge } from '../../components/CountBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMemberSession } from '../../data/auth/useSession';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useOutboxStore } from '../../stores/outboxStore';
import { SPACING } from '../../theme/tokens';
import { useMeetingText } from '../meetings/useMeetingText';
import { CounterpartPicture } from './CounterpartPicture';
import { useCounterpartName } from './useCounterpartName';

interface ThreadRowProps {
  thread: Thread;
  draft: string;
  onPress: () => void;
}

/** Unsent text, under its `warning`, takes the place of the last message. */
function useThreadPreview({ id, lastMessage }: Thread, draft: string): { warning?: string; text: string } {
  const { t } = useTranslation();
  const { userId } = useMemberSession();
  const { describeEvent } = useMeetingText();
  const failedEntry = useOutboxStore(({ entries }) =>
    entries.find((entry) => entry.threadId === id && entry.status === 'failed'),
  );

  if (failedEntry)
    return { warning: t('chat.notSent'), text: buildPreviewText(failedEntry.body) || t('chat.photo') };
  if (draft.trim() !== '') return { warning: t('chat.draft'), text: buildPreviewText(draft) };
  if (lastMessage === null) return { text: t('chat.newMatch') };
  if (lastMessage.kind === 'deleted') return { text: t('chat.deletedMessage') };
  if (lastMessage.meetingEvent) return { text: describeEvent(lastMessage.meetingEvent) };
  const preview = lastMessage.preview || t('chat.photo');
  return { text: lastMessage.senderId === userId ? t('chat.ownPreview', { preview }) : preview };
}

export function ThreadRow({ thread, draft, onPress }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAs, formatRelativeDay } = useDateFormat();
  const name = useCounterpartName()(thread);
  const { warning, text } = useThreadPreview(thread, draft);
  const unreadCount = thread[UNREAD_COUNT_FIELDS[useMemberSession().status]];

  function formatTime(time: number): string {
    if (isToday(time)) return formatAs(time, 'time');
    return isThisYear(time) ? formatRelativeDay(time, 'shortDate') : formatAs(time, 'shortDateWithYear');
  }

  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <CounterpartPicture pair={thread} size={52} />
        <Column isFlexible gap="xs">
          <Row gap="sm" justify="space-between">
            <Text weight="medium" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="muted" style={styles.time}>
              {formatTime(thread.lastMessageAt)}
            </Text>
          </Row>
          <Row gap="sm" justify="space-between">
            <Text
              variant="label"
              weight="regular"
              color={unreadCount > 0 ? 'text' : 'muted'}
              numberOfLines={1}
            >
              {warning !== undefined && (
                <Text variant="label" weight="regular" color="danger">
                  {warning}{' '}
                </Text>
              )}
              {text}
            </Text>
            <CountBadge count={unreadCount} label={t('chat.unreadCount', { count: unreadCount })} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  time: { flexShrink: 0 },
});
