import { ScanQrScreen } from '../../screens/qr/ScanQrScreen';
import { ShowQrScreen } from '../../screens/qr/ShowQrScreen';
import type { RouteTable } from '../RouteTable';

export type QrRouteParams = {
  ShowQr: undefined;
  ScanQr: undefined;
};

export const QR_ROUTES: RouteTable<QrRouteParams> = {
  ShowQr: { component: ShowQrScreen, audience: 'student' },
  ScanQr: { component: ScanQrScreen, audience: 'member' },
};
