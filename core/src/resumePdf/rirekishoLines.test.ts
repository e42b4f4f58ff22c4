import { describe, expect, it } from 'vitest';
import { buildResume } from '../../../test/support/builders';
import type { Resume } from '../resume';
import { buildHistoryLines, buildQualificationLines } from './rirekishoLines';

const ISSUE_DATE = '2027-01-11';

function getHistoryTexts(fields: Partial<Resume>) {
  return buildHistoryLines(buildResume(fields), ISSUE_DATE).map(({ text }) => text);
}

describe('buildHistoryLines', () => {
  it('takes the school from basic info when there are no rows', () => {
    expect(getHistoryTexts({ school: '青嵐大学', faculty: '経済学部' })).toEqual([
      '学歴',
      '青嵐大学 経済学部　卒業見込み',
      '',
      '職歴',
      'なし',
      '以上',
    ]);
  });

  it.each([
    ['2026-12-01', 'graduation', 'A　卒業'],
    ['2027-01-01', 'graduation', 'A　卒業見込み'],
    ['2028-03-01', 'completion', 'A　修了見込み'],
    ['2025-09-01', 'withdrawal', 'A　中途退学'],
    [null, 'graduation', 'A　在学中'],
  ] as const)('ends a school row whose end is %s and outcome is %s with %s', (to, outcome, expectedText) => {
    const education = [{ id: 'a', school: 'A', from: '2024-04-01', to, outcome }];

    expect(getHistoryTexts({ education }).slice(1, 3)).toEqual(['A　入学', expectedText]);
  });

  it('sorts schools oldest first', () => {
    const education = [
      { id: 'b', school: 'B', from: '2024-04-01', to: '2028-03-01' },
      { id: 'a', school: 'A', from: '2021-04-01', to: '2024-03-01' },
    ];

    expect(getHistoryTexts({ education })[1]).toBe('A　入学');
  });

  it.each([
    ['2025-04-01', '2025-09-01', ['A　入社（インターン）', 'A　退職', '以上']],
    ['2025-04-01', null, ['A　入社（インターン）', '現在に至る', '以上']],
    ['2027-04-01', null, ['職歴', 'A　入社予定（インターン）', '以上']],
  ])('prints a job from %s to %s as %j', (from, to, expectedTexts) => {
    const workHistory = [{ id: 'a', employer: 'A', position: 'インターン', from, to }];

    expect(getHistoryTexts({ workHistory }).slice(-3)).toEqual(expectedTexts);
  });
});

describe('buildQualificationLines', () => {
  it.each([
    ['普通自動車第一種運転免許', '2025-06-01', '普通自動車第一種運転免許　取得'],
    ['日商簿記検定試験3級', '2025-06-01', '日商簿記検定試験3級　合格'],
    ['ITパスポート試験 合格', '2025-06-01', 'ITパスポート試験 合格'],
    ['教員免許', '2028-03-01', '教員免許　取得予定'],
  ])('prints %s of %s as %s', (name, obtained, expectedText) => {
    const resume = buildResume({ qualifications: [{ id: 'a', name, obtained }] });

    expect(buildQualificationLines(resume, ISSUE_DATE)[0]?.text).toBe(expectedText);
  });

  it('prints 特になし when the student chose None', () => {
    expect(buildQualificationLines(buildResume({ hasNoQualifications: true }), ISSUE_DATE)).toEqual([
      { text: '特になし' },
    ]);
  });
});
