import type { Resume, PrintableResume } from '@engawa/core';
import { buildResume } from './builders';

export function buildPrintableResume(
  resumeOverrides: Partial<Resume> = {},
  overrides: Partial<PrintableResume> = {},
): PrintableResume {
  return {
    resume: { ...buildResume(resumeOverrides), phone: '+819012345678' },
    template: 'rirekisho',
    yearStyle: 'western',
    issueDate: '2027-01-11',
    photoDataUrl: null,
    qrUrl: 'https://engawa.example/q/Ab-_0123456789abcdefgh',
    ...overrides,
  };
}
