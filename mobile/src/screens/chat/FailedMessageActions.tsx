import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSendMessage } from '../../data/chat/useSendMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation } from '../../stores/feedbackStore';
import { removeOutboxEntry } from '../../stores/outboxStore';
import { useChat } from './ChatContext';

export function FailedMessageActions({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = useChat();
  const { retryMessage } = useSendMessage();
  const isOnline = useIsOnline();

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteUnsent.title'),
      message: t('chat.deleteUnsent.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) removeOutboxEntry(messageId);
  }

  return (
    <Row gap="lg" justify="flex-end" isWrapping>
      <Row gap="xs">
        <Icon name="alert-circle" size={16} color="danger" />
        <Text role="alert" variant="caption" color="danger">
          {t('chat.notSent')}
        </Text>
      </Row>
      {isOpen && (
        <Button
          variant="text"
          label={t('chat.tryAgain')}
          isDisabled={!isOnline}
          onPress={() => retryMessage(messageId)}
        />
      )}
      <Button variant="text" label={t('common.delete')} onPress={() => void deleteMessage()} />
    </Row>
  );
}
