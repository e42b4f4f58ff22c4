export const NOTIFICATION_CONTRACTS = {};
