import { describe, expect, it } from 'vitest';
import { buildResume } from '../../../test/support/builders';
import { getMissingApplicationFields, hasOfferBasics } from './requiredFields';

describe('hasOfferBasics', () => {
  it('needs no kana or birthDate', () => {
    expect(hasOfferBasics(buildResume({ kana: '', birthDate: null }))).toBe(true);
  });

  it.each([{ fullName: '　' }, { school: '' }, { gradYear: null }])('is false with %j', (fields) => {
    expect(hasOfferBasics(buildResume(fields))).toBe(false);
  });
});

describe('getMissingApplicationFields', () => {
  it('lists the empty required fields', () => {
    const resume = buildResume({ kana: '', birthDate: null, faculty: '' });

    expect(getMissingApplicationFields(resume)).toEqual(['kana', 'birthDate']);
  });
});
