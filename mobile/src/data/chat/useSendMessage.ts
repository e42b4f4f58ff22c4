import { getErrorReason } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { MediaFile } from '../../services/media/MediaStore';
import { useServices } from '../../services/useServices';
import { showFailure } from '../../stores/feedbackStore';
import {
  addOutboxEntry,
  findOutboxEntry,
  type OutboxEntry,
  removeOutboxEntry,
  updateOutboxEntry,
} from '../../stores/outboxStore';
import { useMemberSession } from '../auth/useSession';
import { mediaKeys } from '../media/mediaKeys';
import { uploadMedia } from '../media/uploadMedia';
import { writeMessage } from './writeMessage';

interface MessageSender {
  sendMessage: (threadId: string, content: { body: string; imageFile: MediaFile | null }) => void;
  retryMessage: (messageId: string) => void;
}

/** A message is in the outbox, and so on screen, before either function returns. Delivery outlives the screen. */
export function useSendMessage(): MessageSender {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { userId: senderId, status: senderRole } = useMemberSession();
  const getErrorMessage = useErrorMessage();

  async function uploadImage({ id, threadId, imageFile, imageKey }: OutboxEntry): Promise<string | null> {
    if (imageFile === null || imageKey !== null) return imageKey;
    const storageKey = await uploadMedia(services, imageFile, { owner: { type: 'threads', id: threadId } });
    // The sender's bubble goes on showing the local file, without a download.
    queryClient.setQueryData(mediaKeys.url(storageKey), imageFile.uri);
    updateOutboxEntry(id, { imageKey: storageKey });
    return storageKey;
  }

  async function deliverEntry(entry: OutboxEntry): Promise<void> {
    const { id, threadId, body } = entry;
    try {
      const imageKey = await uploadImage(entry);
      await writeMessage(services.backend.firestore, threadId, { id, senderId, senderRole, body, imageKey });
      removeOutboxEntry(id);
    } catch (error) {
      updateOutboxEntry(id, { status: 'failed' });
      // The rules refuse a participant's message only when the thread has closed.
      showFailure(getErrorReason(error) === 'forbidden' ? t('errors.thread_closed') : getErrorMessage(error));
    }
  }

  return {
    sendMessage(threadId, content) {
      const entry: OutboxEntry = {
        ...content,
        id: randomUUID(),
        threadId,
        imageKey: null,
        createdAt: Date.now(),
        status: 'sending',
      };
      addOutboxEntry(entry);
      void deliverEntry(entry);
    },

    retryMessage(messageId) {
      const entry = findOutboxEntry(messageId);
      if (entry?.status !== 'failed') return;
      updateOutboxEntry(messageId, { status: 'sending' });
      void deliverEntry(entry);
    },
  };
}
