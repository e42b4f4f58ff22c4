import type { myPage as english } from '../en/myPage';

export const myPage: typeof english = {};
