export const MEETING_CONTRACTS = {};
