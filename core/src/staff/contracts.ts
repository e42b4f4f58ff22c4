export const STAFF_CONTRACTS = {};
