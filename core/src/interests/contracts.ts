export const INTEREST_CONTRACTS = {};
