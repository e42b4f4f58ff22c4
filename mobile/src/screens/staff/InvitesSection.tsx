import { formatInviteCode, type Invite, INVITE_LIFETIME_DAYS } from '@engawa/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAction, useCallable } from '../../data/useAction';
import type { LiveList } from '../../data/useLiveList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useDateFormat } from '../../i18n/useDateFormat';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { ShowMoreButton } from './ShowMoreButton';

interface InvitesSectionProps {
  inviteList: LiveList<Invite>;
  companyName: string;
}

export function InvitesSection({ inviteList, companyName }: InvitesSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useNow().getTime();
  const isOpen = (invite: Invite): boolean => invite.expiresAt > nowMs;
  const createInvite = useCallable('createInvite', {
    onSuccess: () => showSuccess(t('staff.invites.created')),
  });
  return (
    <Section title={t('staff.invites.title')}>
      <Text color="muted">{t('staff.invites.explanation', { dayCount: INVITE_LIFETIME_DAYS })}</Text>
      <QueryView query={{ ...inviteList, data: inviteList.items?.filter(isOpen) }} skeleton="row">
        {(openInvites) =>
          openInvites.length > 0 && (
            <ListGroup>
              {openInvites.map((invite) => (
                <InviteRow key={invite.id} invite={invite} companyName={companyName} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      {/* An invite that is older than an expired one has expired too. */}
      {inviteList.items?.every(isOpen) && (
        <ShowMoreButton list={inviteList} label={t('staff.invites.showMore')} />
      )}
      <Button
        icon="person-add-outline"
        label={t('staff.invites.create')}
        onPress={() => createInvite.run({ requestId: randomUUID() })}
        isLoading={createInvite.isPending}
        isDisabled={!isOnline}
      />
    </Section>
  );
}

function InviteRow({ invite, companyName }: { invite: Invite; companyName: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const code = formatInviteCode(invite.id);
  const expiry = useDateFormat().formatAs(invite.expiresAt, 'dateTime');
  const shareInvite = useAction(() =>
    Share.share({ message: t('staff.invites.shareText', { companyName, code, expiry }) }),
  );
  const revokeInvite = useCallable('revokeInvite', {
    onSuccess: () => showSuccess(t('staff.invites.revoked')),
  });

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('staff.invites.revokeTitle'),
      message: t('staff.invites.revokeMessage', { code }),
      confirmLabel: t('staff.invites.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite.run({ inviteCode: invite.id });
  }

  return (
    <ListRow
      title={code}
      subtitle={t('staff.invites.expires', { expiry })}
      trailing={
        <Row>
          <IconButton
            icon="share-outline"
            label={t('staff.invites.shareCode', { code })}
            onPress={shareInvite.run}
          />
          <IconButton
            icon="trash-outline"
            label={t('staff.invites.revokeCode', { code })}
            onPress={() => void confirmRevoke()}
            isDisabled={!isOnline || revokeInvite.isPending}
          />
        </Row>
      }
    />
  );
}
