export const EVENT_CONTRACTS = {};
