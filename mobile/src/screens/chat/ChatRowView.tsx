import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useMemberSession } from '../../data/auth/useSession';
import { useDateFormat } from '../../i18n/useDateFormat';
import { SPACING } from '../../theme/tokens';
import { useMeetingText } from '../meetings/useMeetingText';
import type { ChatRow, MessageRow } from './buildChatRows';
import { MessageRowView } from './MessageRowView';
import { PairPictures } from './PairPictures';

function CaptionRowView({ row }: { row: Exclude<ChatRow, MessageRow> }): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const { formatRelativeDay } = useDateFormat();
  const { describeEvent } = useMeetingText();

  function getCaption(): string {
    if (row.type === 'meetingNotice') return describeEvent(row.event);
    if (row.type === 'day') return formatRelativeDay(row.day, 'dateWithWeekday');
    const cause = t(`chat.origin.${role}.${row.origin.kind}`, { postingTitle: row.origin.text });
    return `${formatRelativeDay(row.createdAt, 'dateWithWeekday')} · ${cause}`;
  }

  const isNotice = row.type === 'meetingNotice';
  return (
    <>
      {row.type === 'origin' && <PairPictures pair={row.pair} />}
      <Text
        variant={isNotice ? 'caption' : 'micro'}
        weight={isNotice ? 'medium' : 'regular'}
        color="muted"
        align="center"
        style={styles.caption}
      >
        {getCaption()}
      </Text>
    </>
  );
}

/** Rows are rebuilt on every change, so they are compared by value, and only those that differ render. */
export const ChatRowView = memo(function ChatRowView({ row }: { row: ChatRow }): ReactElement {
  return row.type === 'message' ? <MessageRowView row={row} /> : <CaptionRowView row={row} />;
}, isEqual);

const styles = StyleSheet.create({ caption: { paddingTop: SPACING.sm, paddingBottom: SPACING.md } });
