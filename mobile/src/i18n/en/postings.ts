export const postings = {};
