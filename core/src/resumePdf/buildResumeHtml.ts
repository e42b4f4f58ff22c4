import { ENGLISH_CSS, renderEnglishResume } from './englishResume';
import { type Markup, renderMarkup } from './markup';
import { PAGE_CSS, PREVIEW_WIDTH } from './pageLayout';
import type { PrintableResume, PdfTemplate } from './printableResume';
import { renderRirekisho } from './rirekisho';
import { RIREKISHO_CSS } from './rirekishoCss';
import { buildResumeTitle } from './buildResumeFileName';

const TEMPLATES: Record<PdfTemplate, { css: string; render: (document: PrintableResume) => Markup }> = {
  rirekisho: { css: RIREKISHO_CSS, render: renderRirekisho },
  english: { css: ENGLISH_CSS, render: renderEnglishResume },
};

/** The HTML of both the preview and the PDF. It loads nothing and runs no script. */
export function buildResumeHtml(document: PrintableResume): string {
  const { css, render } = TEMPLATES[document.template];
  // `lang` is `ja` in both templates, because it selects the Japanese forms of kanji such as 直 and 骨.
  return renderMarkup`<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<title>${buildResumeTitle(document)}</title>
<style>${{ source: PAGE_CSS + css }}</style>
</head>
<body>${render(document)}</body>
</html>`.source;
}
