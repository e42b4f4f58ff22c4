import type { Language, MediaKind } from '@engawa/core';
import { escape } from 'es-toolkit';
import { renderPage } from '../web/renderPage';
import { MEDIA_PAGE_TEXT } from './mediaPageText';

export interface PublicGallery {
  nameInitial: string;
  items: { kind: MediaKind; url: string }[];
}

const MEDIA_PAGE_STYLES = `
.summary { padding: 1rem 0 0.75rem; text-align: center; word-break: auto-phrase; }
.summary:only-child { max-width: 22rem; margin: 0 auto; padding-top: 16vh; }
.badge {
  display: grid; place-items: center; width: 5.5rem; height: 5.5rem; margin: 0 auto; border-radius: 50%;
  background: var(--accent-background); color: var(--accent); font-size: 2.25rem; font-weight: 700;
}
.badge svg { width: 2.5rem; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; }
.retry { display: inline-block; padding: 0.625rem 1.5rem; border: 1px solid var(--border); border-radius: 0.875rem; }
.gallery { display: grid; gap: 0.75rem; margin: 0; padding: 0; list-style: none; }
.gallery li { overflow: hidden; border: 1px solid var(--border); border-radius: 1rem; }
.gallery img { display: block; width: 100%; background: #fff; }
.gallery video { display: block; width: 100%; max-height: 80vh; background: #000; }
`;

const LOCK_ICON =
  '<svg viewBox="0 0 24 24"><rect x="5" y="10.5" width="14" height="10" rx="2.5"/><path d="M8 10.5V7.5a4 4 0 0 1 8 0v3"/></svg>';
const CLOCK_ICON = '<svg viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>';

interface Summary {
  badgeHtml: string;
  title: string;
  message: string;
  actionHtml?: string;
}

function renderSummaryPage(language: Language, summary: Summary, galleryHtml = ''): string {
  const { badgeHtml, title, message, actionHtml = '' } = summary;
  const bodyHtml = `<div class="summary"><div class="badge" aria-hidden="true">${badgeHtml}</div>
<h1>${title}</h1><p class="muted">${message}</p>${actionHtml}</div>${galleryHtml}`;
  return renderPage({ language, title, bodyHtml, styles: MEDIA_PAGE_STYLES });
}

function renderItem(kind: MediaKind, url: string, label: string): string {
  // Safari on iOS draws a video's first frame only when the URL names a start time.
  return kind === 'video'
    ? `<li><video src="${escape(url)}#t=0.001" aria-label="${label}" controls playsinline preload="metadata"></video></li>`
    : `<li><img src="${escape(url)}" alt="${label}"></li>`;
}

export function renderGalleryPage(language: Language, { nameInitial, items }: PublicGallery): string {
  const text = MEDIA_PAGE_TEXT[language];
  const badgeHtml = escape(nameInitial);
  if (items.length === 0) return renderSummaryPage(language, { badgeHtml, ...text.empty });

  const itemsHtml = items.map(({ kind, url }, index) => renderItem(kind, url, `${text[kind]} ${index + 1}`));
  return renderSummaryPage(
    language,
    { badgeHtml, title: text.title, message: text.introduction },
    `<ul class="gallery">${itemsHtml.join('')}</ul>`,
  );
}

export function renderUnavailablePage(language: Language): string {
  return renderSummaryPage(language, { badgeHtml: LOCK_ICON, ...MEDIA_PAGE_TEXT[language].unavailable });
}

export function renderBusyPage(language: Language): string {
  const { busy, retry } = MEDIA_PAGE_TEXT[language];
  const actionHtml = `<a class="retry" href="">${retry}</a>`;
  return renderSummaryPage(language, { badgeHtml: CLOCK_ICON, ...busy, actionHtml });
}
