import type { qr as english } from '../en/qr';

export const qr: typeof english = {};
