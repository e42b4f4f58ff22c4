import type { Recruiter } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { StoredAvatar } from '../media/StoredAvatar';

export function StaffRow({ recruiter }: { recruiter: Recruiter }): ReactElement {
  const { t } = useTranslation();
  const session = useRecruiterSession();
  const { id: userId, displayName, title, photoKey, isAdmin } = recruiter;
  return (
    <ListRow
      leading={<StoredAvatar name={displayName} photoKey={photoKey} size={40} />}
      title={userId === session.userId ? t('staff.ownName', { name: displayName }) : displayName}
      subtitle={[isAdmin && t('staff.admin'), title].filter(Boolean).join(' · ')}
      trailing={session.isAdmin ? <StaffMenuButton recruiter={recruiter} /> : null}
    />
  );
}

function StaffMenuButton({
  recruiter: { id: userId, displayName: name, isAdmin },
}: {
  recruiter: Recruiter;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const setAdmin = useCallable('setRecruiterAdmin', {
    onSuccess: () => showSuccess(t('staff.roleChanged', { name })),
  });
  const removeRecruiter = useCallable('removeRecruiter', {
    onSuccess: () => showSuccess(t('staff.removed', { name })),
  });

  async function confirmChange(change: 'promote' | 'demote' | 'remove'): Promise<void> {
    const consequences = [t(`staff.${change}.message`), isAdmin && t('staff.invitesRevoked')];
    const isConfirmed = await requestConfirmation({
      title: t(`staff.${change}.title`, { name }),
      message: consequences.filter(Boolean).join('\n'),
      confirmLabel: t(`staff.${change}.action`),
      isDestructive: change !== 'promote',
    });
    if (!isConfirmed) return;
    if (change === 'remove') removeRecruiter.run({ userId });
    else setAdmin.run({ userId, isAdmin: change === 'promote' });
  }

  if (setAdmin.isPending || removeRecruiter.isPending) return <Spinner />;
  const roleChange = isAdmin ? 'demote' : 'promote';
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('staff.manage', { name })}
        onPress={() => setIsMenuOpen(true)}
        isDisabled={!isOnline}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          {
            icon: 'shield-checkmark-outline',
            label: t(`staff.${roleChange}.action`),
            onPress: () => void confirmChange(roleChange),
          },
          {
            icon: 'person-remove-outline',
            label: t('staff.remove.action'),
            onPress: () => void confirmChange('remove'),
            isDestructive: true,
          },
        ]}
      />
    </>
  );
}
