export const POSTING_CONTRACTS = {};
