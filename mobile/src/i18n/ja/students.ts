import type { students as english } from '../en/students';

export const students: typeof english = {};
