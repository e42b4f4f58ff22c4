import { escape } from 'es-toolkit/string';

/** HTML that `renderMarkup` inserts without escaping. */
export interface Markup {
  source: string;
}

type Interpolation = Markup | Markup[] | string | number | null | false;

function serializeValue(value: Interpolation | undefined): string {
  if (!value && value !== 0) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escape(String(value));
}

/** A template tag that escapes every string, so that a student's text stays text. Null and false add nothing. */
export function renderMarkup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
