import type { MediaItem } from '@engawa/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useStudentSession } from '../../data/auth/useSession';
import { deleteGalleryItem, moveGalleryItem } from '../../data/media/galleryActions';
import { useAction } from '../../data/useAction';
import { useServices } from '../../services/useServices';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';

interface GalleryItemSheetProps {
  media: readonly MediaItem[];
  /** The sheet is closed while no item has this ID. */
  itemId: string | null;
  onView: (index: number) => void;
  onClose: () => void;
}

export function GalleryItemSheet({
  media,
  itemId,
  onView,
  onClose,
}: GalleryItemSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useStudentSession();
  const moveItem = useAction((move: { itemId: string; targetIndex: number }) =>
    moveGalleryItem(services.backend, userId, move),
  );
  const deleteItem = useAction((target: MediaItem) => deleteGalleryItem(services, userId, target), {
    onSuccess: () => showSuccess(t('media.deleted')),
  });

  async function confirmDeletion(target: MediaItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`media.deleteTitle.${target.kind}`),
      message: t('media.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteItem.run(target);
  }

  const index = media.findIndex(({ id }) => id === itemId);
  const item = media[index];
  if (!item) return null;
  const buildMoveAction = (icon: SheetAction['icon'], label: string, targetIndex: number): SheetAction => ({
    icon,
    label,
    needsNetwork: true,
    onPress: () => moveItem.run({ itemId: item.id, targetIndex }),
  });

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t(`media.itemLabel.${item.kind}`, { position: index + 1 })}
      actions={compact<SheetAction | false>([
        { icon: 'expand-outline', label: t('media.view'), onPress: () => onView(index) },
        index > 1 && buildMoveAction('star-outline', t('media.moveFirst'), 0),
        index > 0 && buildMoveAction('arrow-back', t('media.moveEarlier'), index - 1),
        index < media.length - 1 && buildMoveAction('arrow-forward', t('media.moveLater'), index + 1),
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          onPress: () => void confirmDeletion(item),
          isDestructive: true,
          needsNetwork: true,
        },
      ])}
    />
  );
}
