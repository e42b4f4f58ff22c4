import type { Thread } from '@engawa/core';
import { FlashList } from '@shopify/flash-list';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import type { MessageWindow } from '../../data/chat/useMessageWindow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { showSuccess } from '../../stores/feedbackStore';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MediaViewer } from '../media/MediaViewer';
import type { ChatRow } from './buildChatRows';
import { ChatContext } from './ChatContext';
import { ChatRowView } from './ChatRowView';
import type { BottomAnchor } from './useBottomAnchor';

interface MessageListProps {
  thread: Thread;
  rows: ChatRow[];
  messageWindow: MessageWindow;
  anchor: BottomAnchor;
  hasUnread: boolean;
}

function renderRow({ item }: { item: ChatRow }): ReactElement {
  return <ChatRowView row={item} />;
}

function PagingStatus({ messageWindow }: { messageWindow: MessageWindow }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { isLoading, error, retry } = messageWindow;
  if (isLoading) return <Spinner />;
  // While offline, the screen's banner already gives the cause.
  if (!error || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

export function MessageList({
  thread,
  rows,
  messageWindow,
  anchor,
  hasUnread,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedText, selectText] = useState<string | null>(null);
  const [viewedImageKey, viewImage] = useState<string | null>(null);
  const { id: threadId, studentName, studentPhotoKey, isOpen } = thread;

  const copyText = useCallback(
    (text: string) => void setStringAsync(text).then(() => showSuccess(t('chat.copied'))),
    [t],
  );
  // Every row reads this, so it leaves out the thread's fields that change with each message.
  const chat = useMemo(
    () => ({
      threadId,
      studentName,
      studentPhotoKey,
      isOpen,
      selectText,
      copyText,
      viewImage,
    }),
    [threadId, studentName, studentPhotoKey, isOpen, copyText],
  );

  return (
    <View style={styles.container}>
      <ChatContext value={chat}>
        <FlashList
          {...anchor.listProps}
          testID="message-list"
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
          onStartReached={messageWindow.loadOlder}
          onEndReached={messageWindow.loadNewer}
          // The first page can be under two screens high, and opening a chat must not fetch a second.
          onStartReachedThreshold={anchor.isAtBottom ? 0 : 1}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </ChatContext>
      <View style={styles.pagingStatus}>
        <PagingStatus messageWindow={messageWindow} />
      </View>
      {!anchor.isAtBottom && (
        <View style={styles.jumpButton}>
          {hasUnread ? (
            <Button
              size="medium"
              icon="arrow-down"
              label={t('chat.newMessages')}
              onPress={anchor.scrollToLatest}
              style={styles.pill}
            />
          ) : (
            <IconButton
              variant="floating"
              icon="arrow-down"
              label={t('chat.jumpToLatest')}
              onPress={anchor.scrollToLatest}
            />
          )}
        </View>
      )}
      <ActionSheet
        isOpen={selectedText !== null}
        onClose={() => selectText(null)}
        actions={[
          { icon: 'copy-outline', label: t('chat.copy'), onPress: () => copyText(selectedText ?? '') },
        ]}
      />
      {viewedImageKey !== null && (
        <MediaViewer storageKeys={[viewedImageKey]} onClose={() => viewImage(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  pagingStatus: { position: 'absolute', top: SPACING.sm, left: SPACING.lg, right: SPACING.lg },
  jumpButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
  pill: { borderRadius: RADIUS.pill },
});
