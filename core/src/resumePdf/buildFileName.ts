/** A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_TITLE_CODE_POINT_COUNT = 55;

/** Reserved in a file name on some system, or in a `file://` URL. */
const RESERVED_PATTERN = /[\s\p{Cc}\p{Cf}\\/:*?"<>|#%[\]{}^`]+/gu;

/** `title_20270111.pdf`, valid on every system whatever `title` holds. */
export function buildFileName(title: string, calendarDate: string, extension: string): string {
  const shortTitle = [...title].slice(0, MAX_TITLE_CODE_POINT_COUNT).join('');
  return `${shortTitle} ${calendarDate.replaceAll('-', '')}.${extension}`.replace(RESERVED_PATTERN, '_');
}
