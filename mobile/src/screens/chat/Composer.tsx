import { isWithinCharacterLimit, MAX_MESSAGE_LENGTH, type Thread } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { CharacterCounter } from '../../components/CharacterCounter';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useMemberSession } from '../../data/auth/useSession';
import type { MessagePage } from '../../data/chat/messagePage';
import { useSendMessage } from '../../data/chat/useSendMessage';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getMessageDraft, setMessageDraft, useMessageDraftStore } from '../../stores/messageDraftStore';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useMediaPicker } from '../media/useMediaPicker';
import { SuggestedQuestions } from './SuggestedQuestions';

/** The counter appears once a draft is longer than this. */
const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

const MAX_PICKED_IMAGE_COUNT = 5;

interface ComposerProps {
  thread: Thread;
  recentPage: MessagePage;
  onSend: () => void;
}

function isSendable(body: string): boolean {
  return body !== '' && isWithinCharacterLimit(body, MAX_MESSAGE_LENGTH);
}

export function Composer({ thread, recentPage, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const role = useMemberSession().status;
  const promptForNotifications = useNotificationPrompt();
  const isOnline = useIsOnline();
  const { sendMessage } = useSendMessage();
  const inputRef = useRef<TextInput>(null);
  const draft = useMessageDraftStore(({ drafts }) => drafts[thread.id] ?? '');

  const { openPicker, isPicking, pickerSheet } = useMediaPicker({
    kinds: ['image'],
    selectionLimit: MAX_PICKED_IMAGE_COUNT,
    onPick: (imageFile) => {
      sendMessage(thread.id, { body: '', imageFile });
      onSend();
    },
  });

  function sendDraft(): void {
    // Read from the store, which the first tap of a double tap has already emptied.
    const body = getMessageDraft(thread.id).trim();
    if (!isSendable(body)) return;
    sendMessage(thread.id, { body, imageFile: null });
    setMessageDraft(thread.id, '');
    onSend();
    promptForNotifications();
  }

  function fillDraft(question: string): void {
    setMessageDraft(thread.id, question);
    inputRef.current?.focus();
  }

  return (
    <>
      {draft === '' && <SuggestedQuestions recentPage={recentPage} onSelect={fillDraft} />}
      <BottomBar style={styles.bar}>
        {!isWithinCharacterLimit(draft, COUNTER_THRESHOLD) && (
          <CharacterCounter text={draft.trim()} limit={MAX_MESSAGE_LENGTH} />
        )}
        <Row align="flex-end">
          <IconButton
            icon="add-circle-outline"
            iconSize={28}
            color="muted"
            label={t('chat.sendPhoto')}
            isDisabled={!isOnline || isPicking}
            onPress={openPicker}
          />
          {role === 'recruiter' && draft === '' && (
            <IconButton
              icon="calendar-outline"
              color="muted"
              label={t('meetings.propose.title')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('ProposeMeeting', { studentId: thread.studentId })}
            />
          )}
          <TextInput
            ref={inputRef}
            aria-label={t('chat.messageLabel')}
            // Return inserts a line break or confirms a Japanese conversion. Only the button sends.
            multiline
            value={draft}
            onChangeText={(text) => setMessageDraft(thread.id, text)}
            placeholder={t(isOnline ? 'chat.messageLabel' : 'chat.offlinePlaceholder')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={styles.input}
          />
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('chat.send')}
            isDisabled={!isOnline || !isSendable(draft.trim())}
            onPress={sendDraft}
          />
        </Row>
      </BottomBar>
      {pickerSheet}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    marginLeft: SPACING.xs,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    // iOS ignores paddingVertical in a multiline input.
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
}));
