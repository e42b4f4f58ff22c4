import type { Language } from '@engawa/core';
import { escape } from 'es-toolkit';
import { PAGE_STYLES } from './pageStyles';

// The speech bubble of mobile/assets/icon.svg.
const LOGO_PATH = 'M52 4a44 44 0 1 1-20.6 82.9L9.5 94.6a3.2 3.2 0 0 1-4.1-4.1l7.7-21.9A44 44 0 0 1 52 4Z';

interface PageContent {
  language: Language;
  title: string;
  /** Inserted as it is, so the caller escapes the text in it. */
  bodyHtml: string;
  /** CSS in addition to `PAGE_STYLES`. */
  styles?: string;
}

export function renderPage({ language, title, bodyHtml, styles = '' }: PageContent): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} | Engawa</title>
<link rel="icon" href="data:,">
<style>${PAGE_STYLES}${styles}</style>
</head>
<body>
<header class="brand"><svg viewBox="0 0 100 100" aria-hidden="true"><path d="${LOGO_PATH}"/></svg>Engawa</header>
<main>${bodyHtml}</main>
</body>
</html>`;
}
