import { enableNetwork } from 'firebase/firestore';
import { useConnectivitySync } from '../../../mobile/src/data/useConnectivitySync';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderDataHook } from './renderDataHook';

jest.mock('firebase/firestore', () => ({ enableNetwork: jest.fn(), disableNetwork: jest.fn() }));

it('enables Firestore once for a reconnection, however often NetInfo reports a connection', () => {
  renderDataHook(useConnectivitySync);

  [true, false, true, true].forEach((isOnline) => setIsOnline(isOnline));

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
