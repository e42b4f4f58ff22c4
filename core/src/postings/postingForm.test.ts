import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { PostingStatus } from './posting';
import { createPostingFormSchema } from './postingForm';
import {
  buildEmptyPostingFormValues,
  buildPostingFormValues,
  type PostingFormValues,
} from './postingFormValues';

const NOW = new Date('2027-01-14T23:00:00+09:00');
const EMPTY_VALUES = buildEmptyPostingFormValues('tokyo');
const COMPLETE_VALUES: PostingFormValues = {
  ...EMPTY_VALUES,
  title: 'Data sprint',
  jobType: 'engineering',
  employmentType: 'short_intern',
  description: 'Five days with our engineers.',
  terms: mapValues(EMPTY_VALUES.terms, () => 'Stated'),
};

function parseForm(status: PostingStatus, overrides: Partial<PostingFormValues>) {
  return createPostingFormSchema(status, NOW).safeParse({ ...COMPLETE_VALUES, ...overrides });
}

function listErrors(status: PostingStatus, overrides: Partial<PostingFormValues>) {
  return parseForm(status, overrides).error?.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );
}

describe('createPostingFormSchema', () => {
  it('requires only a title, a job type and an employment type of a draft', () => {
    expect(listErrors('draft', EMPTY_VALUES)).toEqual([
      'title required',
      'jobType required',
      'employmentType required',
    ]);
  });

  it('requires the description and the legal terms to publish', () => {
    expect(listErrors('open', { description: ' ', terms: EMPTY_VALUES.terms })).toEqual([
      'description required',
      'terms.pay required',
      'terms.hours required',
      'terms.holidays required',
      'terms.contractTerm required',
      'terms.probation required',
      'terms.dutyChanges required',
      'terms.workplaceChanges required',
      'terms.insurance required',
      'terms.smokingPolicy required',
    ]);
  });

  it.each([
    ['2027/1/14', '2027-01-14'],
    ['２０２７年２月１日', '2027-02-01'],
    [' ', null],
  ])('reads the deadline %j as %j', (deadline, expectedDeadline) => {
    expect(parseForm('open', { deadline }).data?.deadline).toBe(expectedDeadline);
  });

  it.each<[Partial<PostingFormValues>, string]>([
    [{ deadline: '2027/1/13' }, 'deadline past_date'],
    [{ deadline: '2027/2/30' }, 'deadline date'],
    [{ internshipStartDate: '2027/3/5', internshipEndDate: '2027/3/1' }, 'internshipEndDate date_order'],
    [{ questions: [{ q: ' ', characterLimit: null }] }, 'questions.0.q required'],
    [{ title: '𠮷'.repeat(101) }, 'title too_long'],
  ])('refuses to publish %j', (overrides, expectedError) => {
    expect(listErrors('open', overrides)).toEqual([expectedError]);
  });

  it('accepts a past deadline on a closed posting', () => {
    expect(parseForm('closed', { deadline: '2027/1/13' }).success).toBe(true);
  });

  it('drops the internship dates of another employment type', () => {
    const { data } = parseForm('open', { employmentType: 'part_time', internshipStartDate: 'March' });

    expect(data?.internshipStartDate).toBeNull();
  });

  it('yields the same content from the form values of that content', () => {
    const content = parseForm('open', { deadline: '2027/2/1', internshipStartDate: '2027/3/1' }).data!;

    expect(parseForm('open', buildPostingFormValues(content)).data).toEqual(content);
  });
});
