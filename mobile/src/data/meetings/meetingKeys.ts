export const meetingKeys = {
  meeting: (meetingId: string) => ['meetings', 'meeting', meetingId] as const,
  recent: (threadId: string) => ['meetings', 'recent', threadId] as const,
  upcoming: (scope: 'party' | 'own') => ['meetings', 'upcoming', scope] as const,
};
