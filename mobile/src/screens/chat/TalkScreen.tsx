import type { Thread } from '@engawa/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMemberSession } from '../../data/auth/useSession';
import { useCacheThread, useThreadList } from '../../data/chat/useThreadList';
import { useMessageDraftStore } from '../../stores/messageDraftStore';
import { ThreadRow } from './ThreadRow';

export function TalkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useMemberSession().status;
  const threads = useThreadList();
  const cacheThread = useCacheThread();
  // Read on focus, so that a keystroke in a chat does not re-render the list behind it.
  const [drafts, setDrafts] = useState(useMessageDraftStore.getState().drafts);
  useFocusEffect(useCallback(() => setDrafts(useMessageDraftStore.getState().drafts), []));

  function openThread(thread: Thread): void {
    cacheThread(thread);
    navigation.navigate('Chat', { threadId: thread.id });
  }

  function openSearch(): void {
    if (role === 'student') navigation.navigate('StudentTabs', { screen: 'Search' });
    else navigation.navigate('RecruiterTabs', { screen: 'Students', params: { segment: 'discover' } });
  }

  return (
    <Screen
      variant="tab"
      title={t('navigation.talk')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="calendar-outline"
          label={t('meetings.title')}
          onPress={() => navigation.navigate('Meetings')}
        />
      }
    >
      <PagedList
        list={threads}
        keyExtractor={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadRow thread={thread} draft={drafts[thread.id] ?? ''} onPress={() => openThread(thread)} />
        )}
        gap={0}
        skeleton="row"
        empty={
          <EmptyState
            icon="chatbubbles"
            title={t('chat.empty.title')}
            message={t(`chat.empty.${role}.message`)}
            action={{ label: t(`chat.empty.${role}.action`), onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}
