import { describe, expect, it } from 'vitest';
import { buildEducationValues, educationFormSchema, type EducationValues } from './historyForms';
import { EMPTY_RESUME } from './studentProfile';

type RowValues = EducationValues['education'][number];

function buildRow(overrides: Partial<RowValues> = {}): RowValues {
  return { id: 'row', school: '青嵐大学', from: '2024/4', to: '2028/3', outcome: 'graduation', ...overrides };
}

describe('educationFormSchema', () => {
  it('stores months as calendar dates', () => {
    const { education } = educationFormSchema.parse({ education: [buildRow({ from: 'R6.4' })] });

    expect(education).toMatchObject([{ from: '2024-04-01', to: '2028-03-01' }]);
  });

  it('stores a blank end as null', () => {
    expect(educationFormSchema.parse({ education: [buildRow({ to: ' ' })] }).education[0]?.to).toBeNull();
  });

  it.each([
    ['school', ' ', 'required'],
    ['from', '', 'month'],
    ['from', '2030/13', 'month'],
    ['to', '2023/3', 'date_order'],
  ])('rejects %s "%s" with the code %s', (field, input, expectedCode) => {
    const { error } = educationFormSchema.safeParse({ education: [buildRow({ [field]: input })] });

    expect(error?.issues).toMatchObject([{ path: ['education', 0, field], message: expectedCode }]);
  });

  it('rejects 31 rows', () => {
    expect(educationFormSchema.safeParse({ education: Array(31).fill(buildRow()) }).success).toBe(false);
  });

  it('parses the values that are built from stored rows into the same rows', () => {
    const stored = educationFormSchema.parse({ education: [buildRow(), buildRow({ to: '' })] });

    expect(educationFormSchema.parse(buildEducationValues({ ...EMPTY_RESUME, ...stored }))).toEqual(stored);
  });
});
