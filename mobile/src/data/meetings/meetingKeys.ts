export const meetingKeys = {
  meeting: (meetingId: string) => ['meetings', 'meeting', meetingId] as const,
  upcoming: (scope: 'party' | 'own') => ['meetings', 'upcoming', scope] as const,
};
