import { expect, it } from 'vitest';
import { buildResume } from '../../../test/support/builders';
import { EMPTY_RESUME } from './studentProfile';
import { suggestEducationRow } from './suggestEducationRow';

const resume = buildResume({ birthDate: '2005-04-02', gradYear: null });

it.each([
  ['juniorHigh', '2018/04', '2021/03'],
  ['highSchool', '2021/04', '2024/03'],
  ['university', '2024/04', '2028/03'],
  ['graduateSchool', '2028/04', '2030/03'],
  ['other', '', ''],
] as const)('dates %s from "%s" to "%s" by birthDate', (stage, from, to) => {
  expect(suggestEducationRow(resume, stage)).toMatchObject({ from, to });
});

it('ends university in gradYear after a gap year', () => {
  expect(suggestEducationRow({ ...resume, gradYear: 2029 }, 'university').to).toBe('2029/03');
});

it('names the university after basic info', () => {
  expect(suggestEducationRow(resume, 'university').school).toBe('Minato University Engineering');
});

it('suggests no dates without birthDate or gradYear', () => {
  expect(suggestEducationRow(EMPTY_RESUME, 'highSchool')).toMatchObject({ from: '', to: '' });
});
