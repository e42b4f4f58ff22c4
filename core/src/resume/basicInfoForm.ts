import { inRange } from 'es-toolkit/math';
import { z } from 'zod';
import { calculateAge, parseCalendarDate } from '../dates';
import { createOptionalInputSchema } from './createOptionalInputSchema';
import { isKanaText } from './kana';
import { formatPostalCode, normalizePostalCode } from './postalCode';
import { MAX_EMAIL_LENGTH, type Resume, resumeSchema } from './studentProfile';

const MIN_AGE = 12;
const MAX_AGE = 100;

export type BasicInfoFields = Pick<
  Resume,
  | 'fullName'
  | 'kana'
  | 'birthDate'
  | 'school'
  | 'faculty'
  | 'gradYear'
  | 'prefecture'
  | 'postalCode'
  | 'address'
  | 'email'
  | 'gender'
>;
export type BasicInfoValues = Omit<BasicInfoFields, 'birthDate'> & { birthDate: string };

function normalizeEmail(input: string): string | null {
  const email = input.normalize('NFKC');
  return z.email().max(MAX_EMAIL_LENGTH).safeParse(email).success ? email : null;
}

/** Every field may be blank, so that a half-filled form is saved. Names are trimmed but never normalized. */
export function createBasicInfoSchema(today: string): z.ZodType<BasicInfoFields, BasicInfoValues> {
  const { shape } = resumeSchema;
  return z.object({
    fullName: shape.fullName.trim(),
    kana: shape.kana.trim().refine(isKanaText, 'kana'),
    birthDate: createOptionalInputSchema(parseCalendarDate, 'date').refine(
      (birthDate) => birthDate === null || inRange(calculateAge(birthDate, today), MIN_AGE, MAX_AGE),
      'birth_date',
    ),
    school: shape.school.trim(),
    faculty: shape.faculty.trim(),
    gradYear: shape.gradYear,
    prefecture: shape.prefecture,
    postalCode: createOptionalInputSchema(normalizePostalCode, 'postal_code').transform((code) => code ?? ''),
    address: shape.address.trim(),
    email: createOptionalInputSchema(normalizeEmail, 'email').transform((email) => email ?? ''),
    gender: shape.gender.trim(),
  });
}

export function buildBasicInfoValues(resume: BasicInfoFields): BasicInfoValues {
  return {
    fullName: resume.fullName,
    kana: resume.kana,
    birthDate: resume.birthDate?.replaceAll('-', '/') ?? '',
    school: resume.school,
    faculty: resume.faculty,
    gradYear: resume.gradYear,
    prefecture: resume.prefecture,
    postalCode: formatPostalCode(resume.postalCode),
    address: resume.address,
    email: resume.email,
    gender: resume.gender,
  };
}
