export interface CalendarEntry {
  title: string;
  /** Epoch milliseconds. */
  startsAt: number;
  durationMinutes: number;
  /** An address or a link. */
  location: string;
}

export interface Calendar {
  /** Opens the system's form for a new entry. Android does not report whether the user saved it. */
  presentEntry(entry: CalendarEntry): Promise<'presented' | 'denied'>;
}
