import { describe, expect, it } from 'vitest';
import type { Message } from './message';
import { buildPreviewText, summarizeMessage } from './summarizeMessage';

const MESSAGE: Message = {
  id: 'message',
  senderId: 'student',
  senderRole: 'student',
  body: 'Hello',
  imageKey: null,
  sentAt: 1,
  isDeleted: false,
  meetingEvent: null,
};

describe('summarizeMessage', () => {
  it.each([
    ['text', {}],
    ['image', { imageKey: 'threads/company_student/photo.jpg' }],
    ['deleted', { isDeleted: true }],
    [
      'meeting',
      { meetingEvent: { meetingId: 'meeting', status: 'proposed', proposedTimeCount: 3, startsAt: null } },
    ],
  ] as const)('returns kind %s', (expectedKind, fields) => {
    expect(summarizeMessage({ ...MESSAGE, ...fields }).kind).toBe(expectedKind);
  });
});

describe('buildPreviewText', () => {
  it('joins lines with one space', () => {
    expect(buildPreviewText('\nHello \n\n there\n')).toBe('Hello there');
  });

  it('truncates to 100 code points without splitting a surrogate pair', () => {
    expect(buildPreviewText(`a${'𠮷'.repeat(200)}`)).toBe(`a${'𠮷'.repeat(99)}`);
  });
});
