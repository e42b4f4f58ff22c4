export const RESUME_CONTRACTS = {};
