const URL_QUERY_PATTERN = /(https?:\/\/[^\s?]+)\?\S*/g;
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;
const LONG_NUMBER_PATTERN = /\+?\d(?:[ -]?\d){5,}/g;

/**
 * For an error message that another system wrote. Removes what could be private: the signature of a URL,
 * quoted text, and any number long enough to be a code or a phone number.
 */
export function redactText(text: string): string {
  return text
    .replace(URL_QUERY_PATTERN, '$1')
    .replace(QUOTED_TEXT_PATTERN, '"…"')
    .replace(LONG_NUMBER_PATTERN, '…');
}
