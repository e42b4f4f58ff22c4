import type { ClosureReason } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Says why the server ended a chat, an interest or a meeting. */
export function ClosureNotice({
  closureReason,
}: {
  closureReason: ClosureReason | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (closureReason === null) return null;
  return <Notice tone="neutral" icon="lock-closed-outline" message={t(`account.closure.${closureReason}`)} />;
}
