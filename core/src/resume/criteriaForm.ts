import { compact, uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { createTextSchema } from '../schemas';
import { MAX_CRITERION_COUNT, MAX_CRITERION_LENGTH, resumeSchema } from './studentProfile';

/** `typedCriterion` is saved with the others even before the student taps Add, so that it is never lost. */
export const criteriaFormSchema = z
  .object({
    criteria: resumeSchema.shape.criteria,
    typedCriterion: createTextSchema(MAX_CRITERION_LENGTH).trim(),
  })
  .transform(({ criteria, typedCriterion }) => ({ criteria: uniq(compact([...criteria, typedCriterion])) }))
  .refine(({ criteria }) => criteria.length <= MAX_CRITERION_COUNT, {
    error: 'too_long',
    path: ['typedCriterion'],
  });
