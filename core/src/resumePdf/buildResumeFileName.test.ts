import { expect, it } from 'vitest';
import { buildPrintableResume } from '../../../test/support/buildPrintableResume';
import { buildResumeFileName } from './buildResumeFileName';

it.each([
  ['青木　そら', '履歴書_青木_そら_20270111.pdf'],
  ['試験/花子', '履歴書_試験_花子_20270111.pdf'],
  ['a\\b:c*?"<>|#%\nd', '履歴書_a_b_c_d_20270111.pdf'],
  ['', '履歴書_20270111.pdf'],
])('turns fullName %j into %s', (fullName, expectedFileName) => {
  expect(buildResumeFileName(buildPrintableResume({ fullName }))).toBe(expectedFileName);
});

it('names the English template in English', () => {
  expect(buildResumeFileName(buildPrintableResume({}, { template: 'english' }))).toBe(
    'Resume_Hana_Sato_20270111.pdf',
  );
});

it('stays within 255 bytes for the longest name', () => {
  const fileName = buildResumeFileName(buildPrintableResume({ fullName: '𠮷'.repeat(100) }));

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
