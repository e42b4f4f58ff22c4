import type { Language } from '@engawa/core';

const ENGLISH_TEXT = {
  title: 'Photos and videos',
  introduction: 'This student shared these with their résumé.',
  image: 'Photo',
  video: 'Video',
  empty: {
    title: 'No photos or videos yet',
    message: 'This code works. Whatever the student adds will appear here.',
  },
  unavailable: {
    title: 'This page is not available',
    message: 'The code may have been replaced or turned off. Ask the student for a new one.',
  },
  busy: { title: 'Busy, try again shortly', message: 'Many people are using Engawa right now.' },
  retry: 'Retry',
};

export const MEDIA_PAGE_TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  ja: {
    title: '写真・動画',
    introduction: '学生が履歴書に添えた写真・動画です。',
    image: '写真',
    video: '動画',
    empty: {
      title: '写真・動画は未登録です',
      message: 'このQRコードは有効です。学生が追加すると、ここに表示されます。',
    },
    unavailable: {
      title: 'このページは表示できません',
      message: 'QRコードが再発行されたか、非公開になっている可能性があります。ご本人にご確認ください。',
    },
    busy: { title: 'ただいま混み合っています', message: '少し時間をおいて、もう一度お試しください。' },
    retry: '再試行',
  },
};
