import type { ReportSource } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useHasBlocked } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useBlockActions } from './useBlockActions';
import { type PairProps, useCounterpartId } from './useCounterpartId';

interface MenuProps {
  source: ReportSource;
  variant?: 'plain' | 'floating';
}

function SafetyMenu({ counterpartId, source, variant }: MenuProps & { counterpartId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useMemberSession().status;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasBlocked = useHasBlocked(counterpartId);
  const { confirmBlock, confirmUnblock, isPending } = useBlockActions(counterpartId);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('account.safetyMenu')}
        variant={variant}
        isDisabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('account.safetyMenu')}
        actions={[
          {
            icon: 'flag-outline',
            label: t(`account.report.${role}.title`),
            onPress: () => navigation.navigate('Report', { counterpartId, source }),
          },
          hasBlocked
            ? { icon: 'lock-open-outline', label: t('account.unblock.action'), onPress: confirmUnblock }
            : {
                icon: 'ban-outline',
                label: t(`account.block.${role}.label`),
                onPress: confirmBlock,
                isDestructive: true,
              },
        ]}
      />
    </>
  );
}

/** The header button that blocks or reports the other side. */
export function SafetyMenuButton({ source, variant, ...pair }: MenuProps & PairProps): ReactElement | null {
  const counterpartId = useCounterpartId(pair);
  if (counterpartId === undefined) return null;
  return <SafetyMenu counterpartId={counterpartId} source={source} variant={variant} />;
}
