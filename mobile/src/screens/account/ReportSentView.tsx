import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useHasBlocked } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useBlockActions } from './useBlockActions';

export function ReportSentView({ counterpartId }: { counterpartId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useMemberSession().status;
  const hasBlocked = useHasBlocked(counterpartId);
  const { confirmBlock, isPending } = useBlockActions(counterpartId);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <EmptyState
        tone="success"
        icon="shield-checkmark"
        title={t('account.report.sentTitle')}
        message={t('account.report.sentMessage')}
      />
      <Card variant="surface">
        <Text color="muted">
          {t(hasBlocked ? `account.block.${role}.notice` : 'account.report.blockHint')}
        </Text>
        {!hasBlocked && (
          <Button
            variant="secondary"
            size="medium"
            icon="ban-outline"
            label={t(`account.block.${role}.label`)}
            onPress={confirmBlock}
            isLoading={isPending}
          />
        )}
      </Card>
    </Screen>
  );
}
