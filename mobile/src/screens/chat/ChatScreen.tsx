import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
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
  // These listeners start together, so the first page takes one round trip.
  const threadQuery = requireData(useThread(threadId));
  const messageQuery = useRecentMessages(threadId);
  const readStates = useReadStates(threadId);
  useRecentMeetings(threadId);
  const thread = threadQuery.data;
  const recentPage = messageQuery.data;
  const error = threadQuery.error ?? messageQuery.error;

  function retryLoading(): void {
    void threadQuery.refetch();
    void messageQuery.refetch();
  }

  return (
    <Screen
      isScrollable={false}
      header={thread && <ChatHeader thread={thread} messages={recentPage?.messages ?? []} />}
    >
      {thread && recentPage ? (
        <Conversation thread={thread} recentPage={recentPage} readStates={readStates} />
      ) : (
        <View style={styles.placeholder}>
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

const styles = StyleSheet.create({ placeholder: { padding: SPACING.lg } });
