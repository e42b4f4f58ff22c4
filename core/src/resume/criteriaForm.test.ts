import { expect, it } from 'vitest';
import { criteriaFormSchema } from './criteriaForm';
import { SUGGESTED_CRITERIA } from './studentProfile';

it.each([
  [' Near the sea ', ['training', 'Near the sea']],
  ['training', ['training']],
  ['　', ['training']],
])('merges typedCriterion "%s" into %j', (typedCriterion, expectedCriteria) => {
  expect(criteriaFormSchema.parse({ criteria: ['training'], typedCriterion }).criteria).toEqual(
    expectedCriteria,
  );
});

it('rejects a typedCriterion that would be the eleventh', () => {
  const values = { criteria: SUGGESTED_CRITERIA.slice(0, 10), typedCriterion: 'Near the sea' };

  expect(criteriaFormSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['typedCriterion'] }]);
});
