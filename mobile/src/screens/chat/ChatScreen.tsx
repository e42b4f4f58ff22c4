import { parseThreadId } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useHasBlocked } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useReadStates } from '../../data/chat/useReadStates';
import { useRecentMessages } from '../../data/chat/useRecentMessages';
import { useThread } from '../../data/chat/useThread';
import { useRecentMeetings } from '../../data/meetings/useMeeting';
import { requireData } from '../../data/useLiveQuery';
import type { ScreenProps } from '../../navigation/rootParams';
import { SPACING } from '../../theme/tokens';
import { ChatHeader } from './ChatHeader';
import { Conversation } from './Conversation';

function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
  const { companyId, studentId } = parseThreadId(threadId);
  const counterpartId = useMemberSession().status === 'student' ? companyId : studentId;
  // These listeners start together, so the first page takes one round trip.
  const threadQuery = requireData(useThread(threadId));
  const messageQuery = useRecentMessages(threadId);
  const readStates = useReadStates(threadId);
  useRecentMeetings(threadId);
  useHasBlocked(counterpartId);
  const thread = threadQuery.data;
  const recentPage = messageQuery.data;
  const error = threadQuery.error ?? messageQuery.error;
  // Opened by a link, the header waits for the messages, so that one batch signs the images of both.
  const [wasThreadCached] = useState(thread !== undefined);
  const hasHeader = wasThreadCached || recentPage !== undefined || Boolean(error);

  function retryLoading(): void {
    void threadQuery.refetch();
    void messageQuery.refetch();
  }

  return (
    <Screen
      isScrollable={false}
      header={thread && hasHeader && <ChatHeader thread={thread} messages={recentPage?.messages ?? []} />}
    >
      {thread && recentPage ? (
        <Conversation thread={thread} recentPage={recentPage} readStates={readStates} />
      ) : (
        <View style={[styles.placeholder, !error && styles.skeleton]}>
          {error ? <ErrorState error={error} onRetry={retryLoading} /> : <Skeleton shape="bubbles" />}
        </View>
      )}
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { threadId } = route.params;
  // A notification for another thread changes the params of this screen.
  return <ThreadScreen key={threadId} threadId={threadId} />;
}

const styles = StyleSheet.create({
  placeholder: { padding: SPACING.lg },
  // At the bottom, where the messages appear.
  skeleton: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
