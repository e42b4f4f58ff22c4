import type { RouteTable } from '../RouteTable';

export type QrRouteParams = {
  ShowQr: undefined;
  ScanQr: undefined;
};

export const QR_ROUTES: RouteTable<QrRouteParams> = {};
