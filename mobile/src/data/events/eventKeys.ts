export const eventKeys = {
  detail: (eventId: string) => ['events', 'detail', eventId] as const,
  link: (eventId: string) => ['events', 'link', eventId] as const,
  upcoming: (companyId: string | null) => ['events', 'upcoming', companyId] as const,
  next: (companyId: string, eventCount: number) => ['events', 'next', companyId, eventCount] as const,
  managed: (companyId: string) => ['events', 'managed', companyId] as const,
  reserved: (eventIds: string[]) => ['events', 'reserved', eventIds] as const,
  reservation: (reservationId: string) => ['events', 'reservation', reservationId] as const,
  attendees: (eventId: string) => ['events', 'attendees', eventId] as const,
};
