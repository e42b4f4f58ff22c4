import type { Resume, ResumeDocument } from '@engawa/core';
import { buildResume } from './builders';

export function buildResumeDocument(
  resumeOverrides: Partial<Resume> = {},
  overrides: Partial<ResumeDocument> = {},
): ResumeDocument {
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
