export const ACCOUNT_CONTRACTS = {};
