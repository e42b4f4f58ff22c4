import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useQrUrl } from '../../data/qr/useQrUrl';
import { useSetVisibility } from '../../data/qr/useSetVisibility';
import { useStudentProfile } from '../../data/resume/useStudentProfile';
import { useAction, useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { QrCard } from './QrCard';

function QrActions({ qrUrl }: { qrUrl: string }): ReactElement {
  const { t } = useTranslation();
  const openPage = useAction(() => Linking.openURL(qrUrl));
  const regenerateToken = useCallable('regenerateQrToken', {
    onSuccess: () => showSuccess(t('qr.regenerate.done')),
  });

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('qr.regenerate.title'),
      message: t('qr.regenerate.message'),
      confirmLabel: t('qr.regenerate.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) regenerateToken.run({});
  }

  return (
    <ListGroup>
      <ListRow icon="open-outline" title={t('qr.openPage')} onPress={openPage.run} />
      <ListRow
        icon="refresh"
        title={t('qr.regenerate.action')}
        subtitle={t('qr.regenerate.hint')}
        trailing={regenerateToken.isPending ? <Spinner /> : undefined}
        onPress={() => void confirmRegeneration()}
      />
    </ListGroup>
  );
}

export function ShowQrScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const isOnline = useIsOnline();
  const profileQuery = useStudentProfile();
  const qrUrl = useQrUrl();
  const shareLink = useAction((url: string) => fileSharer.shareLink(url));
  const setVisibility = useSetVisibility({ onSuccess: () => showSuccess(t('qr.visibility.shown')) });

  const footer = profileQuery.data?.visible ? (
    <Button icon="share-outline" label={t('qr.shareLink')} onPress={() => qrUrl && shareLink.run(qrUrl)} />
  ) : (
    <Button
      icon="eye-outline"
      label={t('qr.visibility.show')}
      isLoading={setVisibility.isPending}
      isDisabled={!isOnline}
      onPress={() => setVisibility.run(true)}
    />
  );

  return (
    <Screen title={t('qr.title')} footer={qrUrl !== null && footer}>
      <QueryView query={profileQuery} skeleton="detail">
        {(profile) =>
          qrUrl !== null && (
            <>
              {!profile.visible && (
                <Notice tone="warning" icon="eye-off-outline" message={t('qr.hiddenNotice')} />
              )}
              <QrCard profile={profile} qrUrl={qrUrl} />
              <Text color="muted" align="center">
                {t(profile.media.length > 0 ? 'qr.explanation' : 'qr.explanationWithoutMedia')}
              </Text>
              <QrActions qrUrl={qrUrl} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
