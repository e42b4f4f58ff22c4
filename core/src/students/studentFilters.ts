import { z } from 'zod';
import { PREFECTURES } from '../catalog';
import { JOB_HUNT_STATUSES, SUGGESTED_CRITERIA } from '../resume';
import { createTextSchema } from '../schemas';
import { MAX_KEYWORD_LENGTH } from '../text';

// Firestore allows 100 filters after expanding `in`: 5 prefectures × (10 keyword keys + 3 criteria + 3) is 80.
export const MAX_STUDENT_PREFECTURE_COUNT = 5;
export const MAX_STUDENT_CRITERION_COUNT = 3;

/** A student matches with every one of `criteria` and any one of `prefectures`. */
export const studentFiltersSchema = z.object({
  keyword: createTextSchema(MAX_KEYWORD_LENGTH),
  gradYear: z.int().nullable(),
  criteria: z.array(z.enum(SUGGESTED_CRITERIA)).max(MAX_STUDENT_CRITERION_COUNT),
  prefectures: z.array(z.enum(PREFECTURES)).max(MAX_STUDENT_PREFECTURE_COUNT),
  jobHuntStatus: z.enum(JOB_HUNT_STATUSES).nullable(),
});
export type StudentFilters = z.output<typeof studentFiltersSchema>;

export const EMPTY_STUDENT_FILTERS: StudentFilters = {
  keyword: '',
  gradYear: null,
  criteria: [],
  prefectures: [],
  jobHuntStatus: null,
};
