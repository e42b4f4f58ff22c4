export const QR_CONTRACTS = {};
