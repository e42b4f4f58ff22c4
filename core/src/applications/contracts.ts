export const APPLICATION_CONTRACTS = {};
