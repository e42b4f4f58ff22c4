import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

/** Japanese has no spaces, so a link also ends at its first non-ASCII character. */
const NON_ASCII_RUN = /([^\p{ASCII}]+)/u;
/** Other schemes would let a message start another app, or open a screen of this one. */
const SAFE_URL = /^(https?|mailto):/i;

/** Splits `text` into plain segments and links. Joined, they give `text` again. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const run of text.split(NON_ASCII_RUN)) {
    for (const token of tokenize(run)) {
      const url = token.toHref('https');
      const lastSegment = segments.at(-1);
      if (token.isLink && !NON_ASCII_RUN.test(run) && SAFE_URL.test(url))
        segments.push({ text: token.v, url });
      else if (lastSegment && lastSegment.url === undefined) lastSegment.text += token.v;
      else segments.push({ text: token.v });
    }
  }
  return segments;
}
