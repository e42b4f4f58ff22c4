import type { Language } from '@engawa/core';

export const notificationKeys = {
  permission: () => ['notifications', 'permission'] as const,
  settings: (userId: string) => ['notifications', 'settings', userId] as const,
  language: (userId: string, language: Language) => ['notifications', 'language', userId, language] as const,
};
