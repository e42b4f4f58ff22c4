export const STUDENT_CONTRACTS = {};
