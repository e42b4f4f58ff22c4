import { dateToWareki } from '@smarthr/wareki';

/** `令和元年` for `2019-05-01`. */
export function formatEraYear(date: string): string {
  const { result } = dateToWareki(date);
  return result.slice(0, result.indexOf('年') + 1);
}
