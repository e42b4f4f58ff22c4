import { type Language, LANGUAGES, LEGAL_PAGE_NAMES, type LegalPageName } from '@engawa/core';
import { escape } from 'es-toolkit';
import type { ServerConfig } from '../../runtime/ServerContext';
import type { PageRequest, PageResponse } from '../../web/createPageFunction';
import { renderPage } from '../../web/renderPage';
import { DELETION_TEXT } from './deletionText';
import type { LegalSection, LegalText } from './LegalText';
import { PRIVACY_TEXT } from './privacyText';
import { TERMS_TEXT } from './termsText';

const PAGE_TEXTS: Record<LegalPageName, LegalText> = {
  terms: TERMS_TEXT,
  privacy: PRIVACY_TEXT,
  deletion: DELETION_TEXT,
};

const OPERATOR_HEADINGS: Record<Language, string> = {
  en: 'Operator and contact',
  ja: '運営者・お問い合わせ',
};
const TRANSLATION_LINKS = {
  en: { language: 'ja', label: '日本語' },
  ja: { language: 'en', label: 'English' },
} as const;

const LEGAL_PAGE_STYLES = `
ul, ol { margin: 0 0 0.75rem; padding-left: 1.375rem; }
li { margin-bottom: 0.5rem; }
.operator { margin-top: 2rem; padding: 1rem; border-radius: 1rem; background: var(--surface); }
.operator h2 { margin-top: 0; }
.operator p { margin: 0; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; margin-top: 1rem; }
nav a { padding: 0.625rem 0; }
`;

function renderSection({ heading, items, isNumbered }: LegalSection): string {
  const listTag = isNumbered ? 'ol' : 'ul';
  const contentHtml =
    items.length === 1
      ? `<p>${escape(items.join(''))}</p>`
      : `<${listTag}>${items.map((item) => `<li>${escape(item)}</li>`).join('')}</${listTag}>`;
  return `<h2>${escape(heading)}</h2>${contentHtml}`;
}

function renderOperator({ operatorName, operatorContact }: ServerConfig, language: Language): string {
  const contact = escape(operatorContact);
  return `<section class="operator"><h2>${OPERATOR_HEADINGS[language]}</h2>
<p>${escape(operatorName)}</p><p><a href="mailto:${contact}">${contact}</a></p></section>`;
}

/** The links are relative, because the pages are served under Hosting and under the functions' own URLs. */
function renderNavigation(pageName: LegalPageName, language: Language, rootPath: string): string {
  const pageLinks = LEGAL_PAGE_NAMES.filter((name) => name !== pageName).map(
    (name) => `<a href="${rootPath}${name}/${language}">${PAGE_TEXTS[name][language].title}</a>`,
  );
  const translation = TRANSLATION_LINKS[language];
  return `<nav>${pageLinks.join('')}
<a href="${rootPath}${pageName}/${translation.language}" lang="${translation.language}">${translation.label}</a></nav>`;
}

/** `/<pageName>` follows the browser's language, and `/<pageName>/<language>` names one. */
export function buildLegalPage(
  config: ServerConfig,
  pageName: LegalPageName,
  request: PageRequest,
): PageResponse {
  const namedLanguage = LANGUAGES.find((language) => language === request.slug);
  const language = namedLanguage ?? request.language;
  const { title, introduction, sections } = PAGE_TEXTS[pageName][language];
  const bodyHtml = [
    `<h1>${escape(title)}</h1><p class="muted">${escape(introduction)}</p>`,
    ...sections.map(renderSection),
    renderOperator(config, language),
    renderNavigation(pageName, language, namedLanguage ? '../' : ''),
  ].join('\n');
  return { status: 200, html: renderPage({ language, title, bodyHtml, styles: LEGAL_PAGE_STYLES }) };
}
