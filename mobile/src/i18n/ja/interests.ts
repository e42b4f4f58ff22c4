import type { interests as english } from '../en/interests';

export const interests: typeof english = {};
