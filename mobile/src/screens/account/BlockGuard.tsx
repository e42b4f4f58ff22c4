import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useHasBlocked } from '../../data/account/useBlocks';
import { useMemberSession } from '../../data/auth/useSession';
import { useBlockActions } from './useBlockActions';
import { type PairProps, useCounterpartId } from './useCounterpartId';

interface GuardProps {
  /** True when `children` is a screen's whole content. */
  isFullScreen?: boolean;
  children: ReactNode;
}

function MemberBlockGuard({
  counterpartId,
  isFullScreen = false,
  children,
}: GuardProps & { counterpartId: string }): ReactElement {
  const { t } = useTranslation();
  const role = useMemberSession().status;
  const { confirmUnblock } = useBlockActions(counterpartId);
  if (!useHasBlocked(counterpartId)) return <>{children}</>;

  const message = t(`account.block.${role}.notice`);
  const action = { label: t('account.unblock.action'), onPress: confirmUnblock };
  return isFullScreen ? (
    <EmptyState tone="neutral" icon="ban" title={message} action={action} />
  ) : (
    <Notice tone="neutral" icon="ban-outline" message={message} action={action} />
  );
}

/** Replaces `children` with a notice and Unblock while the viewer's side blocks the other. */
export function BlockGuard({ isFullScreen, children, ...pair }: GuardProps & PairProps): ReactElement {
  const counterpartId = useCounterpartId(pair);
  if (counterpartId === undefined) return <>{children}</>;
  return (
    <MemberBlockGuard counterpartId={counterpartId} isFullScreen={isFullScreen}>
      {children}
    </MemberBlockGuard>
  );
}
