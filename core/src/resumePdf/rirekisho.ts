import { formatPhoneNumber } from '../auth';
import { calculateAge, splitCalendarDate } from '../dates';
import { formatFurigana, formatAddress, formatPostalCode, type Resume } from '../resume';
import { type Markup, renderMarkup } from './markup';
import { renderQrCode } from './renderQrCode';
import type { PrintableResume, YearStyle } from './printableResume';
import { buildHistoryLines, buildQualificationLines, type TableLine } from './rirekishoLines';
import { countRows, FIRST_PAGE_ROW_COUNT, formatYear, paginateLines, renderTable } from './rirekishoTable';

const QUALIFICATION_ROW_COUNT = 6;
/** The height of the last page that its tables and the appeal box share, in ruled rows. */
const LAST_PAGE_ROW_COUNT = 21;
const MIN_APPEAL_ROW_COUNT = 4;
/** A table's header and margin, in ruled rows. */
const TABLE_OVERHEAD_ROW_COUNT = 1.3;
const HISTORY_TITLE = '学歴・職歴（各別にまとめて書く）';

/** Employers expect this sentence in place of a blank 本人希望記入欄. */
const DEFAULT_REQUESTS = '貴社の規定に従います。';

function formatJapaneseDate(date: string, yearStyle: YearStyle): string {
  const { month, day } = splitCalendarDate(date);
  return `${formatYear(date, yearStyle)}年${month}月${day}日`;
}

function formatBirthDate({ resume: { birthDate }, yearStyle, issueDate }: PrintableResume): string {
  if (birthDate === null) return '';
  return `${formatJapaneseDate(birthDate, yearStyle)}生　（満${calculateAge(birthDate, issueDate)}歳）`;
}

function renderField(className: string, label: string, value: string): Markup {
  return renderMarkup`<div class="field ${className}"><div class="label">${label}</div><div class="value text">${value}</div></div>`;
}

function renderPersonalDetails(document: PrintableResume): Markup {
  const { resume, issueDate, yearStyle, photoDataUrl, qrUrl } = document;
  return renderMarkup`<div class="personal">
    <div class="details">
      <header><h1>履歴書</h1><p>${formatJapaneseDate(issueDate, yearStyle)}現在</p></header>
      <div class="fields">
        ${renderField('furigana', 'ふりがな', formatFurigana(resume.kana))}
        ${renderField('name', '氏名', resume.fullName)}
        <div class="pair">
          ${renderField('', '生年月日', formatBirthDate(document))}
          ${renderField('gender', '※性別', resume.gender)}
        </div>
        ${renderField('address', '現住所', `〒${formatPostalCode(resume.postalCode)}\n${formatAddress(resume, 'ja')}`)}
        ${renderField('', '電話', formatPhoneNumber(resume.phone))}
        ${renderField('', 'メール', resume.email)}
      </div>
    </div>
    <aside>
      ${
        photoDataUrl === null
          ? renderMarkup`<div class="photo empty">写真をはる位置<br>縦40mm × 横30mm</div>`
          : renderMarkup`<img class="photo" alt="写真" src="${photoDataUrl}">`
      }
      ${qrUrl !== null && renderQrCode(qrUrl, '写真・動画はこちら')}
    </aside>
  </div>`;
}

function renderAppeal({ motivation, selfPr }: Resume, minRowCount: number): Markup {
  const parts = [
    { title: '志望の動機', text: motivation.trimEnd() },
    { title: '自己PR', text: selfPr.trimEnd() },
  ].filter(({ text }) => text !== '');
  return renderMarkup`<section class="box" style="min-height: calc(${minRowCount} * var(--row-height))">
    <h2>志望の動機、特技、好きな学科、アピールポイントなど</h2>
    ${parts.map(({ title, text }) => renderMarkup`<h3>【${title}】</h3><p class="text">${text}</p>`)}
  </section>`;
}

function renderHistory(lines: TableLine[], minRowCount: number, yearStyle: YearStyle): Markup {
  return renderTable({ title: HISTORY_TITLE, lines, minRowCount, yearStyle });
}

/** The appeal box takes the height that the tables leave, so that short content needs no further page. */
function renderLastPage(
  { resume, issueDate, yearStyle }: PrintableResume,
  historyLines?: TableLine[],
): Markup {
  const lines = buildQualificationLines(resume, issueDate);
  const historyRowCount = historyLines ? countRows(historyLines) + TABLE_OVERHEAD_ROW_COUNT : 0;
  const tableRowCount = historyRowCount + Math.max(countRows(lines), QUALIFICATION_ROW_COUNT);
  return renderMarkup`<div class="page">
    ${historyLines ? renderHistory(historyLines, 0, yearStyle) : null}
    ${renderTable({ title: '免許・資格', lines, minRowCount: QUALIFICATION_ROW_COUNT, yearStyle })}
    ${renderAppeal(resume, Math.max(LAST_PAGE_ROW_COUNT - tableRowCount, MIN_APPEAL_ROW_COUNT))}
    <section class="box requests">
      <h2>本人希望記入欄（特に給料・職種・勤務時間・勤務地・その他についての希望などがあれば記入）</h2>
      <p class="text">${resume.requests.trim() || DEFAULT_REQUESTS}</p>
    </section>
  </div>`;
}

/** After the Ministry of Health, Labour and Welfare's form of 2021. Long content adds pages. */
export function renderRirekisho(document: PrintableResume): Markup {
  const { resume, issueDate, yearStyle } = document;
  const [firstLines = [], ...laterPages] = paginateLines(buildHistoryLines(resume, issueDate));
  return renderMarkup`<div class="page">
    ${renderPersonalDetails(document)}
    ${renderHistory(firstLines, FIRST_PAGE_ROW_COUNT, yearStyle)}
    <p class="note">※「性別」欄：記載は任意です。未記載とすることも可能です。</p>
  </div>
  ${laterPages.slice(0, -1).map((lines) => renderMarkup`<div class="page">${renderHistory(lines, 0, yearStyle)}</div>`)}
  ${renderLastPage(document, laterPages.at(-1))}`;
}
