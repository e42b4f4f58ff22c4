import type { Meeting } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation } from '../../stores/feedbackStore';
import { SPACING } from '../../theme/tokens';

export function CancelMeetingButton({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancelAction = useCallable('cancelMeeting');
  const status = meeting.status === 'confirmed' ? 'confirmed' : 'proposed';
  const label = t(`meetings.cancel.${status}`);

  async function cancelMeeting(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`meetings.cancelConfirmation.title.${status}`),
      message: t('meetings.cancelConfirmation.message'),
      confirmLabel: label,
      cancelLabel: t('meetings.cancelConfirmation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelAction.run({ meetingId: meeting.id });
  }

  return (
    <Button
      variant="text"
      label={label}
      isLoading={cancelAction.isPending}
      isDisabled={!isOnline}
      onPress={() => void cancelMeeting()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACING.sm } });
