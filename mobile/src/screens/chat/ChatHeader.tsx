import type { Message, Thread } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../components/Column';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMemberSession } from '../../data/auth/useSession';
import { useThreadRecruiter } from '../../data/chat/useThreadRecruiter';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { SafetyMenuButton } from '../account/SafetyMenuButton';
import { CounterpartPicture } from './CounterpartPicture';
import { useCounterpartName } from './useCounterpartName';

/** Keeps the header from filling a small screen at the largest text sizes. */
const MAX_FONT_SCALE = 1.5;

function Subtitle({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}

function RecruiterSubtitle({
  threadId,
  recruiterId,
}: {
  threadId: string;
  recruiterId: string;
}): ReactElement | null {
  const recruiter = useThreadRecruiter(threadId, recruiterId);
  return recruiter ? <Subtitle text={compact([recruiter.displayName, recruiter.title]).join(' · ')} /> : null;
}

/** The recruiter who wrote last or, before any has, the one who started the thread. */
function findRecruiterId({ origin }: Thread, messages: Message[]): string | undefined {
  const starterId = origin.kind === 'want_to_talk' ? undefined : origin.senderId;
  return messages.findLast(({ senderRole }) => senderRole === 'recruiter')?.senderId ?? starterId;
}

export function ChatHeader({ thread, messages }: { thread: Thread; messages: Message[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isStudent = useMemberSession().status === 'student';
  const name = useCounterpartName()(thread);
  const recruiterId = findRecruiterId(thread, messages);
  const { companyId, studentId, isOpen } = thread;

  function openCounterpart(): void {
    if (isStudent) navigation.navigate('CompanyDetail', { companyId });
    else navigation.navigate('StudentDetail', { studentId });
  }

  return (
    <View style={styles.header}>
      <ScreenHeader
        headerRight={
          thread.closureReason !== 'student_deleted' && (
            <SafetyMenuButton companyId={companyId} studentId={studentId} source="chat" />
          )
        }
      >
        <Touchable
          accessibilityHint={t(isStudent ? 'chat.openCompany' : 'chat.openStudent')}
          disabled={!isStudent && !isOpen}
          onPress={openCounterpart}
          style={styles.counterpart}
        >
          <CounterpartPicture pair={thread} size={36} />
          <Column isFlexible>
            <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {name}
            </Text>
            {isStudent && recruiterId !== undefined && (
              <RecruiterSubtitle threadId={thread.id} recruiterId={recruiterId} />
            )}
            {!isStudent && isOpen && <Subtitle text={t('chat.studentSubtitle')} />}
          </Column>
        </Touchable>
      </ScreenHeader>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  counterpart: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
  },
}));
