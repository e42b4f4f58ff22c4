import type { Language } from '@engawa/core';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

export interface PageRequest {
  /** The path's last segment. A Hosting rewrite keeps the segments before it; a function's own URL drops them. */
  slug: string;
  language: Language;
}

export interface PageResponse {
  status: number;
  html: string;
}

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src * data:; media-src *; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow, noimageindex',
};

/** Serves a page without scripts, in the viewer's language, that is neither cached nor indexed. */
export function createPageFunction(
  buildPage: (request: PageRequest) => PageResponse | Promise<PageResponse>,
): HttpsFunction {
  return onRequest(async (request, response) => {
    const { status, html } = await buildPage({
      slug: request.path.split('/').findLast(Boolean) ?? '',
      language: request.acceptsLanguages('en', 'ja') === 'ja' ? 'ja' : 'en',
    });
    response.status(status).set(PAGE_HEADERS).type('html').send(html);
  });
}
