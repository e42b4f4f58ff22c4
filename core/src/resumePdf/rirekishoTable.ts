import { sumBy } from 'es-toolkit/math';
import { formatEraYear, splitCalendarDate } from '../dates';
import { countCharacters } from '../text';
import { type Markup, renderMarkup } from './markup';
import type { YearStyle } from './printableResume';
import { BLANK_LINE, type TableLine } from './rirekishoLines';

/** A ruled row holds two text lines of 38 full-width characters; longer text makes it taller. */
const CHARACTERS_PER_ROW = 72;
export const FIRST_PAGE_ROW_COUNT = 16;
const FULL_PAGE_ROW_COUNT = 27;

/** Without the suffix 年, which a table prints in its header. */
export function formatYear(date: string, yearStyle: YearStyle): string {
  return yearStyle === 'era' ? formatEraYear(date).replace('年', '') : String(splitCalendarDate(date).year);
}

export function countRows(lines: TableLine[]): number {
  return sumBy(lines, ({ text }) => Math.max(1, Math.ceil(countCharacters(text) / CHARACTERS_PER_ROW)));
}

/** Splits `lines` into pages. A heading stays with the line after it. */
export function paginateLines(lines: TableLine[], rowCount = FIRST_PAGE_ROW_COUNT): TableLine[][] {
  const overflowIndex = lines.findIndex((_line, index) => countRows(lines.slice(0, index + 1)) > rowCount);
  if (overflowIndex === -1) return [lines];
  const splitIndex = lines[overflowIndex - 1]?.role === 'heading' ? overflowIndex - 1 : overflowIndex;
  return [lines.slice(0, splitIndex), ...paginateLines(lines.slice(splitIndex), FULL_PAGE_ROW_COUNT)];
}

function renderLine({ date, text, role }: TableLine, yearStyle: YearStyle): Markup {
  return renderMarkup`<div class="row">
    <div class="year">${date ? formatYear(date, yearStyle) : ''}</div>
    <div class="month">${date ? splitCalendarDate(date).month : ''}</div>
    <div class="entry text ${role ?? ''}">${text}</div>
  </div>`;
}

interface Table {
  title: string;
  lines: TableLine[];
  /** Blank rows fill the table up to this count, as on the paper form. */
  minRowCount: number;
  yearStyle: YearStyle;
}

/** Rows are blocks, because WebKit's print engine splits a `tr` across pages despite `break-inside`. */
export function renderTable({ title, lines, minRowCount, yearStyle }: Table): Markup {
  const blankLines = Array.from({ length: minRowCount - countRows(lines) }, () => BLANK_LINE);
  return renderMarkup`<section class="table">
    <div class="row header"><div class="year">年</div><div class="month">月</div><div class="entry">${title}</div></div>
    ${[...lines, ...blankLines].map((line) => renderLine(line, yearStyle))}
  </section>`;
}
