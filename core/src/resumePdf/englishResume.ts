import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact, orderBy } from 'es-toolkit/array';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { type EducationOutcome, formatAddress, formatPostalCode } from '../resume';
import { type Markup, renderMarkup } from './markup';
import { getPrintedEducation, hasMonthEnded, type PrintedEducation } from './printedEducation';
import { renderQrCode } from './renderQrCode';
import type { PrintableResume } from './printableResume';

export const ENGLISH_CSS = `
body { color: #151925; font: 10.5pt/1.5 'Helvetica Neue', Roboto, 'Hiragino Sans', 'Noto Sans JP', sans-serif; }
header { display: flex; align-items: center; }
header > div { flex: 1; min-width: 0; padding-right: 6mm; }
h1 { margin-bottom: 2mm; font-size: 25pt; line-height: 1.2; }
header p, figcaption, .detail, .period { color: #4a5266; }
figcaption { font-size: 7.5pt; text-align: center; }
h2 { margin: 7mm 0 2.5mm; padding-bottom: 1mm; border-bottom: 0.75pt solid #2b4fcb; color: #2b4fcb; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
.entry { display: flex; margin-top: 2mm; break-inside: avoid; page-break-inside: avoid; }
.entry > div { flex: 1; min-width: 0; }
h3 { font-size: 10.5pt; font-weight: 500; }
.period { flex: none; padding-left: 6mm; }`;

const OUTCOME_TERMS: Record<EducationOutcome, { past: string; expected: string }> = {
  graduation: { past: 'Graduated', expected: 'Expected to graduate' },
  completion: { past: 'Completed', expected: 'Expected to complete' },
  withdrawal: { past: 'Withdrew', expected: 'Withdrawing' },
};

function formatMonth(date: string): string {
  return format(parseISO(date), 'MMM yyyy');
}

function formatPeriod(from: string | null, to: string | null): string {
  return compact([from && formatMonth(from), to === null ? 'Present' : formatMonth(to)]).join(' – ');
}

function renderEntry(title: string, detail: string, period: string): Markup {
  return renderMarkup`<div class="entry">
    <div><h3 class="text">${title}</h3><p class="detail text">${detail}</p></div>
    <p class="period">${period}</p>
  </div>`;
}

function renderEducation({ school, from, to, outcome }: PrintedEducation, issueDate: string): Markup {
  if (to === null) return renderEntry(school, '', formatPeriod(from, to));
  const terms = OUTCOME_TERMS[outcome ?? 'graduation'];
  return renderEntry(
    school,
    hasMonthEnded(to, issueDate) ? terms.past : terms.expected,
    formatPeriod(from, to),
  );
}

function renderSection(title: string, entries: Markup[]): Markup | null {
  return entries.length === 0 ? null : renderMarkup`<section><h2>${title}</h2>${entries}</section>`;
}

function renderTextSection(title: string, text: string): Markup | null {
  return renderSection(
    title,
    text.trim() === '' ? [] : [renderMarkup`<p class="text">${text.trimEnd()}</p>`],
  );
}

/** Newest first, and without the photo, birth date and gender, which English résumés leave out. */
export function renderEnglishResume({ resume, issueDate, qrUrl }: PrintableResume): Markup {
  const education = getPrintedEducation(resume)
    .reverse()
    .map((row) => renderEducation(row, issueDate));
  const experience = orderBy(resume.workHistory, ['from'], ['desc']).map((row) =>
    renderEntry(row.employer, row.position, formatPeriod(row.from, row.to)),
  );
  const qualifications = orderBy(resume.qualifications, ['obtained'], ['desc']).map((row) =>
    renderEntry(row.name, row.obtained > issueDate ? 'Expected' : '', formatMonth(row.obtained)),
  );
  return renderMarkup`<div class="page">
    <header>
      <div>
        <h1 class="text">${resume.fullName}</h1>
        <p>${compact([parsePhoneNumberFromString(resume.phone)?.formatInternational(), resume.email]).join(' · ')}</p>
        <p class="text">${compact([formatAddress(resume, 'en'), formatPostalCode(resume.postalCode)]).join(' · ')}</p>
      </div>
      ${qrUrl !== null && renderQrCode(qrUrl, 'Photos and videos')}
    </header>
    ${renderSection('Education', education)}
    ${renderSection('Experience', experience)}
    ${renderSection('Qualifications', qualifications)}
    ${renderTextSection('About me', resume.selfPr)}
    ${renderTextSection('Motivation', resume.motivation)}
    ${renderTextSection('Preferences', resume.requests)}
  </div>`;
}
