import { warekiToDate } from '@smarthr/wareki';
import { calendarDateSchema } from '../schemas';

const MIN_YEAR = 1900;

// A Japanese keyboard types `ー` for a hyphen, `・` for a slash and `。` for a full stop.
const SEPARATOR_PATTERN = /[\s\-‐‑‒–—―−ー/・.。年月日]+/g;
const ERA_YEAR_PATTERN = /^(令和|平成|昭和|[RHS])[\s.]*(元|0?[1-9]|[1-6]\d)(?!\d)/i;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})?$/;
const DATE_PATTERN = /^(\d{4}) (\d{1,2})(?: (\d{1,2}))?$/;

function convertEraYear(_match: string, era: string, eraYear: string): string {
  return String(warekiToDate(`${era}${eraYear}/7/1`).result.getFullYear());
}

/** `defaultDay` stands in for a day that `input` omits. */
function parseYearFirstDate(input: string, defaultDay?: string): string | null {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace(ERA_YEAR_PATTERN, convertEraYear)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  const [, year, month, day = defaultDay] = COMPACT_DATE_PATTERN.exec(text) ?? DATE_PATTERN.exec(text) ?? [];
  if (!year || !month || !day || Number(year) < MIN_YEAR) return null;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** Reads a date that starts with its Western or era year. Null if it is invalid or ambiguous. */
export function parseCalendarDate(input: string): string | null {
  return parseYearFirstDate(input);
}

/** Like `parseCalendarDate`, but the day may be omitted and is then the first of the month. */
export function parseCalendarMonth(input: string): string | null {
  return parseYearFirstDate(input, '1');
}
