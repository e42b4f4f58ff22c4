export const MEDIA_CONTRACTS = {};
