import type { ReportSource } from '@engawa/core';
import { BlockListScreen } from '../../screens/account/BlockListScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { PrivacyAndAccountScreen } from '../../screens/account/PrivacyAndAccountScreen';
import { ReportScreen } from '../../screens/account/ReportScreen';
import type { RouteTable } from '../RouteTable';

export type AccountRouteParams = {
  PrivacyAndAccount: undefined;
  DeleteAccount: undefined;
  BlockList: undefined;
  Report: { counterpartId: string; source: ReportSource };
};

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {
  PrivacyAndAccount: { component: PrivacyAndAccountScreen, audience: 'accountHolder', path: 'account' },
  DeleteAccount: { component: DeleteAccountScreen, audience: 'accountHolder', path: 'account/delete' },
  BlockList: { component: BlockListScreen, audience: 'member', path: 'account/blocks' },
  Report: { component: ReportScreen, audience: 'member' },
};
