import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useHasBlocked } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useBlockActions } from './useBlockActions';
import { type PairProps, useCounterpartId } from './useCounterpartId';

function MemberBlockGuard({
  counterpartId,
  children,
}: {
  counterpartId: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const { confirmUnblock } = useBlockActions(counterpartId);
  if (!useHasBlocked(counterpartId)) return <>{children}</>;
  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      message={t(`account.block.${role}.notice`)}
      action={{ label: t('account.unblock.action'), onPress: confirmUnblock }}
    />
  );
}

/** Replaces `children` with a notice and Unblock while the viewer's side blocks the other. */
export function BlockGuard({ children, ...pair }: PairProps & { children: ReactNode }): ReactElement {
  const counterpartId = useCounterpartId(pair);
  if (counterpartId === undefined) return <>{children}</>;
  return <MemberBlockGuard counterpartId={counterpartId}>{children}</MemberBlockGuard>;
}
