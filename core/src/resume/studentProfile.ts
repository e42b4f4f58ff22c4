import { z } from 'zod';
import { PREFECTURES } from '../catalog';
import { MAX_MEDIA_COUNTS, mediaItemSchema } from '../media';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  storageKeySchema,
} from '../schemas';

export const JOB_HUNT_STATUSES = [
  'not_started',
  'searching',
  'interviewing',
  'offer_received',
  'done',
] as const;
export type JobHuntStatus = (typeof JOB_HUNT_STATUSES)[number];

/** `criteria` holds these IDs, which the app translates, beside the student's own text. */
export const SUGGESTED_CRITERIA = [
  'small_team',
  'social_impact',
  'making_things',
  'remote_work',
  'training',
  'work_life_balance',
  'global',
  'hometown',
  'stability',
  'fast_growth',
  'good_pay',
  'no_relocation',
] as const;
export type SuggestedCriterion = (typeof SUGGESTED_CRITERIA)[number];

/** 卒業, 修了 (a graduate course) and 中途退学. */
export const EDUCATION_OUTCOMES = ['graduation', 'completion', 'withdrawal'] as const;
export type EducationOutcome = (typeof EDUCATION_OUTCOMES)[number];

export const MAX_RESUME_ROW_COUNT = 30;
export const MAX_SELF_PR_LENGTH = 2_000;
export const MAX_MOTIVATION_LENGTH = 2_000;
export const MAX_REQUESTS_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CRITERION_COUNT = 10;
export const MAX_CRITERION_LENGTH = 30;

const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);

// A résumé prints only the year and month of a row's dates. `to` is null while the row is ongoing.
const periodShape = { from: calendarDateSchema, to: calendarDateSchema.nullable() };
const educationSchema = z.object({
  id: idSchema,
  /** With the faculty or course. */
  school: shortTextSchema,
  ...periodShape,
  /** How the row ends; `graduation` when absent. */
  outcome: z.enum(EDUCATION_OUTCOMES).optional(),
});
const workHistorySchema = z.object({
  id: idSchema,
  employer: shortTextSchema,
  position: shortTextSchema,
  ...periodShape,
});
const qualificationSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  obtained: calendarDateSchema,
});

/** What the student writes. Text that is not filled in yet is empty. */
export const resumeSchema = z.object({
  fullName: shortTextSchema,
  kana: shortTextSchema,
  birthDate: calendarDateSchema.nullable(),
  school: shortTextSchema,
  faculty: shortTextSchema,
  gradYear: z.int().nullable(),
  prefecture: z.enum(PREFECTURES).nullable(),
  photoKey: storageKeySchema.nullable(),
  /** Seven digits, or empty. */
  postalCode: z.string().regex(/^(\d{7})?$/),
  /** The part after the prefecture. */
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  email: z.string().max(MAX_EMAIL_LENGTH),
  gender: shortTextSchema,
  education: z.array(educationSchema).max(MAX_RESUME_ROW_COUNT),
  workHistory: z.array(workHistorySchema).max(MAX_RESUME_ROW_COUNT),
  hasNoWorkHistory: z.boolean(),
  qualifications: z.array(qualificationSchema).max(MAX_RESUME_ROW_COUNT),
  hasNoQualifications: z.boolean(),
  selfPr: createTextSchema(MAX_SELF_PR_LENGTH),
  motivation: createTextSchema(MAX_MOTIVATION_LENGTH),
  requests: createTextSchema(MAX_REQUESTS_LENGTH),
  jobHuntStatus: z.enum(JOB_HUNT_STATUSES).nullable(),
  criteria: z.array(createTextSchema(MAX_CRITERION_LENGTH)).max(MAX_CRITERION_COUNT),
  media: z.array(mediaItemSchema).max(MAX_MEDIA_COUNTS.image + MAX_MEDIA_COUNTS.video),
});
export type Resume = z.output<typeof resumeSchema>;
export type EducationRow = Resume['education'][number];
export type WorkHistoryRow = Resume['workHistory'][number];
export type QualificationRow = Resume['qualifications'][number];

/** A résumé with the account's phone number, as a PDF prints it and an application holds it. */
export const resumeSnapshotSchema = resumeSchema.extend({ phone: z.string() });
export type ResumeSnapshot = z.output<typeof resumeSnapshotSchema>;

/** `studentProfiles/{userId}`. The server creates it at the role choice and alone writes `qrToken`. */
export const studentProfileSchema = z.object({
  id: idSchema,
  ...resumeSchema.shape,
  isSetupComplete: z.boolean(),
  visible: z.boolean(),
  qrToken: z.string(),
  /** Counts the saves of each section, so that a stale draft is detected. */
  revisions: z.record(z.string(), z.int()),
  updatedAt: instantSchema,
});
export type StudentProfile = z.output<typeof studentProfileSchema>;

export const EMPTY_RESUME: Resume = {
  fullName: '',
  kana: '',
  birthDate: null,
  school: '',
  faculty: '',
  gradYear: null,
  prefecture: null,
  photoKey: null,
  postalCode: '',
  address: '',
  email: '',
  gender: '',
  education: [],
  workHistory: [],
  hasNoWorkHistory: false,
  qualifications: [],
  hasNoQualifications: false,
  selfPr: '',
  motivation: '',
  requests: '',
  jobHuntStatus: null,
  criteria: [],
  media: [],
};
