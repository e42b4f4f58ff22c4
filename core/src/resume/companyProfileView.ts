import type { z } from 'zod';
import { type StudentProfile, studentProfileSchema } from './studentProfile';

/**
 * What a company sees before an application. It lists the fields to include, so that a new field is private.
 * `motivation` and `requests` are written for one employer, so only an application carries them.
 */
export const companyProfileViewSchema = studentProfileSchema.pick({
  id: true,
  fullName: true,
  kana: true,
  school: true,
  faculty: true,
  gradYear: true,
  prefecture: true,
  photoKey: true,
  education: true,
  workHistory: true,
  hasNoWorkHistory: true,
  qualifications: true,
  hasNoQualifications: true,
  selfPr: true,
  jobHuntStatus: true,
  criteria: true,
  media: true,
});
export type CompanyProfileView = z.output<typeof companyProfileViewSchema>;

export function buildCompanyProfileView(profile: StudentProfile): CompanyProfileView {
  return companyProfileViewSchema.parse(profile);
}
