import { describe, expect, it } from 'vitest';
import type { TableLine } from './rirekishoLines';
import { paginateLines } from './rirekishoTable';

function buildLines(count: number, text = 'line'): TableLine[] {
  return Array.from({ length: count }, () => ({ text }));
}

describe('paginateLines', () => {
  it.each([
    [16, [16]],
    [17, [16, 1]],
    [60, [16, 27, 17]],
  ])('splits %i lines into pages of %j', (lineCount, expectedLengths) => {
    expect(paginateLines(buildLines(lineCount)).map((page) => page.length)).toEqual(expectedLengths);
  });

  it('counts a line that wraps three times as two rows', () => {
    expect(paginateLines(buildLines(10, '長'.repeat(100)))[0]).toHaveLength(8);
  });

  it('moves a heading that would end a page to the next', () => {
    const heading: TableLine = { text: '職歴', role: 'heading' };

    expect(paginateLines([...buildLines(15), heading, ...buildLines(1)])[1]?.[0]).toBe(heading);
  });
});
