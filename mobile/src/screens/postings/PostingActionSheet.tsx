import type { Posting } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { usePostingActions } from './usePostingActions';

type SheetAction = ComponentProps<typeof ActionSheet>['actions'][number];

interface PostingActionSheetProps {
  /** The sheet is open while there is one. */
  posting: Posting | undefined;
  /** The server refuses to delete a posting that has applications. */
  hasApplications: boolean;
  onClose: () => void;
}

export function PostingActionSheet({
  posting,
  hasApplications,
  onClose,
}: PostingActionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = usePostingActions();
  if (!posting) return null;

  const postingId = posting.id;
  const statusAction: SheetAction =
    posting.status === 'open'
      ? {
          icon: 'stop-circle-outline',
          label: t('postings.manage.close'),
          onPress: () => void actions.confirmClose(posting),
        }
      : {
          icon: 'megaphone-outline',
          label: t(posting.status === 'draft' ? 'postings.manage.publish' : 'postings.manage.reopen'),
          onPress: () => actions.publishPosting(posting),
        };
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => void actions.confirmDelete(posting),
  };
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={posting.title}
      actions={[
        {
          icon: 'eye-outline',
          label: t('postings.manage.preview'),
          onPress: () => navigation.navigate('PostingDetail', { postingId }),
        },
        {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EditPosting', { postingId }),
        },
        {
          icon: 'copy-outline',
          label: t('postings.manage.duplicate'),
          onPress: () => actions.duplicatePosting(posting),
        },
        statusAction,
        ...(hasApplications ? [] : [deleteAction]),
      ]}
    />
  );
}
