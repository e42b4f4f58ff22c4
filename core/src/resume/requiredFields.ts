import type { Resume } from './studentProfile';

const OFFER_FIELDS = ['fullName', 'school', 'gradYear'] as const;
const APPLICATION_FIELDS = ['fullName', 'kana', 'birthDate', 'school', 'gradYear'] as const;
export type ApplicationField = (typeof APPLICATION_FIELDS)[number];

function isFilled(value: string | number | null): boolean {
  return String(value ?? '').trim() !== '';
}

/** Whether the résumé has what a company needs to send an offer. */
export function hasOfferBasics(resume: Pick<Resume, (typeof OFFER_FIELDS)[number]>): boolean {
  return OFFER_FIELDS.every((field) => isFilled(resume[field]));
}

/** The empty fields that an application requires, in the order of the basic info form. */
export function getMissingApplicationFields(resume: Pick<Resume, ApplicationField>): ApplicationField[] {
  return APPLICATION_FIELDS.filter((field) => !isFilled(resume[field]));
}
