import type { resume as english } from '../en/resume';

export const resume: typeof english = {};
