import type { postings as english } from '../en/postings';

export const postings: typeof english = {};
