import { describe, expect, it } from 'vitest';
import { buildResume } from '../../../test/support/builders';
import { getResumeProgress, isSectionComplete } from './resumeSections';
import { EMPTY_RESUME } from './studentProfile';

describe('getResumeProgress', () => {
  it('starts at basicInfo', () => {
    expect(getResumeProgress(EMPTY_RESUME)).toEqual({
      completeCount: 0,
      sectionCount: 7,
      nextSection: 'basicInfo',
    });
  });

  it('names the first incomplete section', () => {
    expect(getResumeProgress(buildResume({ selfPr: 'Text' }))).toMatchObject({
      completeCount: 2,
      nextSection: 'education',
    });
  });

  it('does not count the optional motivation', () => {
    expect(getResumeProgress({ ...EMPTY_RESUME, motivation: 'Text' }).completeCount).toBe(0);
  });
});

describe('isSectionComplete', () => {
  it.each([
    ['workHistory', { hasNoWorkHistory: true }],
    ['qualifications', { hasNoQualifications: true }],
  ] as const)('completes %s with None', (section, fields) => {
    expect(isSectionComplete({ ...EMPTY_RESUME, ...fields }, section)).toBe(true);
  });

  it('does not complete selfPr with whitespace', () => {
    expect(isSectionComplete({ ...EMPTY_RESUME, selfPr: '　\n' }, 'selfPr')).toBe(false);
  });
});
