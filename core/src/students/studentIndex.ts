import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { companyProfileViewSchema, hasOfferBasics, type StudentProfile, SUGGESTED_CRITERIA } from '../resume';
import { buildKeywordIndexKeys, buildSearchKeyMap } from '../text';

const EXCERPT_LENGTH = 120;
/** The usual length of a self-PR. Each character adds up to two index keys. */
const SEARCHED_SELF_PR_LENGTH = 400;

/** What a card in the student search shows. */
export const studentSummarySchema = companyProfileViewSchema
  .pick({
    id: true,
    fullName: true,
    school: true,
    faculty: true,
    gradYear: true,
    prefecture: true,
    photoKey: true,
    jobHuntStatus: true,
    criteria: true,
  })
  .extend({ selfPrExcerpt: z.string(), mediaCount: z.int() });
export type StudentSummary = z.output<typeof studentSummarySchema>;

/** `studentSearchIndex/{userId}`, without its `searchKeys` map, which only queries use. */
export const studentIndexEntrySchema = studentSummarySchema.extend({
  searchTexts: z.array(z.string()),
  /** A number, so that a page cursor holds it exactly. */
  updatedAtMs: z.number().max(Number.MAX_SAFE_INTEGER),
});
export type StudentIndexEntry = z.output<typeof studentIndexEntrySchema>;

/** Whether any company may find the student and send an offer. */
export function isProfileDiscoverable(profile: StudentProfile): boolean {
  return profile.visible && hasOfferBasics(profile);
}

export function buildCriterionKey(criterion: string): string {
  return `criterion_${criterion}`;
}

function takeCharacters(text: string, characterCount: number): string {
  return [...splitGraphemes(text)].slice(0, characterCount).join('');
}

export function buildStudentSummary(profile: StudentProfile): StudentSummary {
  return studentSummarySchema.parse({
    ...profile,
    selfPrExcerpt: takeCharacters(profile.selfPr.replace(/\s+/g, ' ').trim(), EXCERPT_LENGTH),
    mediaCount: profile.media.length,
  });
}

export function buildStudentIndexEntry(
  profile: StudentProfile,
): StudentIndexEntry & { searchKeys: Record<string, true> } {
  const suggestedCriteria: string[] = SUGGESTED_CRITERIA.filter((id) => profile.criteria.includes(id));
  const searchTexts = [
    ...[profile.fullName, profile.kana].flatMap((name) => [name, name.replace(/\s/g, '')]),
    profile.school,
    profile.faculty,
    ...profile.qualifications.map(({ name }) => name),
    ...profile.criteria.filter((criterion) => !suggestedCriteria.includes(criterion)),
    takeCharacters(profile.selfPr, SEARCHED_SELF_PR_LENGTH),
  ];
  return {
    ...buildStudentSummary(profile),
    searchTexts,
    searchKeys: buildSearchKeyMap([
      ...suggestedCriteria.map(buildCriterionKey),
      ...buildKeywordIndexKeys(searchTexts),
    ]),
    updatedAtMs: profile.updatedAt,
  };
}
