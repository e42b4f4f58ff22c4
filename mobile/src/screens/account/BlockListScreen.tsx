import type { Block } from '@engawa/core';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CompanyLogo } from '../../components/CompanyLogo';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBlocks } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useBlockActions } from './useBlockActions';

function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatAs } = useDateFormat();
  const isCompany = block.side === 'student';
  const { confirmUnblock, isPending } = useBlockActions(isCompany ? block.companyId : block.studentId);
  return (
    <ListRow
      leading={
        isCompany ? (
          <CompanyLogo companyId={block.companyId} name={block.companyName} size={40} />
        ) : (
          <Avatar name={block.studentName} size={40} />
        )
      }
      title={isCompany ? block.companyName : block.studentName}
      subtitle={t('account.blockList.blockedOn', { date: formatAs(block.createdAt, 'shortDateWithYear') })}
      trailing={
        <Button
          variant="text"
          label={t('account.unblock.action')}
          onPress={confirmUnblock}
          isLoading={isPending}
          isDisabled={!isOnline}
        />
      }
    />
  );
}

export function BlockListScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const blocksQuery = useBlocks();
  return (
    <Screen title={t(`account.blockList.${role}.title`)} onRefresh={blocksQuery.refetch}>
      <QueryView query={blocksQuery} skeleton="row">
        {(blocks) =>
          blocks.length === 0 ? (
            <EmptyState
              icon="shield-checkmark"
              title={t(`account.blockList.${role}.emptyTitle`)}
              message={t(`account.blockList.${role}.emptyMessage`)}
            />
          ) : (
            <>
              <Text color="muted">{t(`account.blockList.${role}.introduction`)}</Text>
              <ListGroup>
                {orderBy(blocks, ['createdAt'], ['desc']).map((block) => (
                  <BlockRow key={block.id} block={block} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
