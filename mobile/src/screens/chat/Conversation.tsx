import { getSideReadAt, type ReadState, type Thread } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { useMemberSession } from '../../data/auth/useSession';
import type { MessagePage } from '../../data/chat/messagePage';
import { useMessageWindow } from '../../data/chat/useMessageWindow';
import { useOutbox } from '../../data/chat/useOutbox';
import { usePrefetchedMediaUrls } from '../../data/media/useMediaUrl';
import { SPACING } from '../../theme/tokens';
import { BlockGuard } from '../account/BlockGuard';
import { ClosureNotice } from '../account/ClosureNotice';
import { buildChatRows } from './buildChatRows';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useBottomAnchor } from './useBottomAnchor';
import { useMarkAsRead } from './useMarkAsRead';

interface ConversationProps {
  thread: Thread;
  recentPage: MessagePage;
  /** Undefined until they are loaded. */
  readStates: ReadState[] | undefined;
}

export function Conversation({ thread, recentPage, readStates }: ConversationProps): ReactElement {
  const { userId, status: role } = useMemberSession();
  const messageWindow = useMessageWindow(thread.id, recentPage);
  const { messages, hasOlder, hasNewer } = messageWindow;
  usePrefetchedMediaUrls(messages, ({ imageKey, senderId }) => [
    imageKey,
    thread.recruiterProfiles[senderId]?.photoKey,
  ]);
  const outboxEntries = useOutbox(thread.id, messages);
  const anchor = useBottomAnchor(messageWindow);
  const hasUnread = useMarkAsRead({
    threadId: thread.id,
    recentMessages: recentPage.messages,
    readStates,
    isAtBottom: anchor.isAtBottom,
  });

  const rows = buildChatRows({
    thread,
    viewer: { id: userId, role },
    messages,
    hasOlder,
    outboxEntries: hasNewer ? [] : outboxEntries,
    counterpartReadAt: getSideReadAt(
      readStates ?? [],
      thread.studentId,
      role === 'student' ? 'recruiter' : 'student',
    ),
  });

  return (
    <>
      <MessageList
        thread={thread}
        rows={rows}
        messageWindow={messageWindow}
        anchor={anchor}
        hasUnread={hasUnread}
      />
      {thread.isOpen ? (
        <Composer thread={thread} recentPage={recentPage} onSend={anchor.scrollToLatest} />
      ) : (
        <BottomBar style={styles.closure}>
          <BlockGuard companyId={thread.companyId} studentId={thread.studentId}>
            <ClosureNotice closureReason={thread.closureReason} />
          </BlockGuard>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ closure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
