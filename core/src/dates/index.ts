export * from './calculateAge';
export * from './formatEraYear';
export * from './japanTime';
export * from './parseCalendarDate';
export * from './schoolYears';
export * from './splitCalendarDate';
