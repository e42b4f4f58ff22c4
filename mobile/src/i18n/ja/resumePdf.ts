import type { resumePdf as english } from '../en/resumePdf';

export const resumePdf: typeof english = {};
