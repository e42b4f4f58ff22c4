import { formatPhoneNumber } from '../auth';
import { getPrefectureName } from '../catalog';
import { calculateAge, splitCalendarDate } from '../dates';
import { formatFurigana, formatPostalCode, type Resume } from '../resume';
import { type Markup, markup } from './markup';
import { renderQrCode } from './renderQrCode';
import type { ResumeDocument, YearStyle } from './resumeDocument';
import { buildHistoryLines, buildQualificationLines } from './rirekishoLines';
import { formatYear, renderTable, splitLines } from './rirekishoTable';

const FIRST_PAGE_ROW_COUNT = 16;
const QUALIFICATION_ROW_COUNT = 6;
const HISTORY_TITLE = '学歴・職歴（各別にまとめて書く）';

/** Employers expect this sentence in place of a blank 本人希望記入欄. */
const DEFAULT_REQUESTS = '貴社の規定に従います。';

function formatDate(date: string, yearStyle: YearStyle): string {
  const { month, day } = splitCalendarDate(date);
  return `${formatYear(date, yearStyle)}年${month}月${day}日`;
}

function formatBirthDate({ resume: { birthDate }, yearStyle, issueDate }: ResumeDocument): string {
  if (birthDate === null) return '';
  return `${formatDate(birthDate, yearStyle)}生　（満${calculateAge(birthDate, issueDate)}歳）`;
}

function formatAddress({ prefecture, address }: Resume): string {
  const prefectureName = prefecture === null ? '' : getPrefectureName(prefecture, 'ja');
  return address.startsWith(prefectureName) ? address : prefectureName + address;
}

function renderField(className: string, label: string, value: string): Markup {
  return markup`<div class="field ${className}"><div class="label">${label}</div><div class="value text">${value}</div></div>`;
}

function renderPersonalDetails(document: ResumeDocument): Markup {
  const { resume, issueDate, yearStyle, photoDataUrl, qrUrl } = document;
  return markup`<div class="personal">
    <div class="details">
      <header><h1>履歴書</h1><p>${formatDate(issueDate, yearStyle)}現在</p></header>
      <div class="fields">
        ${renderField('furigana', 'ふりがな', formatFurigana(resume.kana))}
        ${renderField('name', '氏名', resume.fullName)}
        <div class="pair">
          ${renderField('', '生年月日', formatBirthDate(document))}
          ${renderField('gender', '※性別', resume.gender)}
        </div>
        ${renderField('address', '現住所', `〒${formatPostalCode(resume.postalCode)}\n${formatAddress(resume)}`)}
        ${renderField('', '電話', formatPhoneNumber(resume.phone))}
        ${renderField('', 'メール', resume.email)}
      </div>
    </div>
    <aside>
      ${
        photoDataUrl === null
          ? markup`<div class="photo empty">写真をはる位置<br>縦40mm × 横30mm</div>`
          : markup`<img class="photo" alt="写真" src="${photoDataUrl}">`
      }
      ${qrUrl !== null && renderQrCode(qrUrl, '写真・動画はこちら')}
    </aside>
  </div>`;
}

function renderAppeal({ motivation, selfPr }: Resume): Markup {
  const parts = [
    { title: '志望の動機', text: motivation.trimEnd() },
    { title: '自己PR', text: selfPr.trimEnd() },
  ].filter(({ text }) => text !== '');
  return markup`<section class="box appeal">
    <h2>志望の動機、特技、好きな学科、アピールポイントなど</h2>
    ${parts.map(({ title, text }) => markup`<h3>【${title}】</h3><p class="text">${text}</p>`)}
  </section>`;
}

/** After the Ministry of Health, Labour and Welfare's form of 2021. Long content adds pages. */
export function renderRirekisho(document: ResumeDocument): Markup {
  const { resume, issueDate, yearStyle } = document;
  const [firstLines, continuedLines] = splitLines(buildHistoryLines(resume, issueDate), FIRST_PAGE_ROW_COUNT);
  const qualificationLines = buildQualificationLines(resume, issueDate);
  return markup`<div class="page">
    ${renderPersonalDetails(document)}
    ${renderTable({ title: HISTORY_TITLE, lines: firstLines, minRowCount: FIRST_PAGE_ROW_COUNT, yearStyle })}
    <p class="note">※「性別」欄：記載は任意です。未記載とすることも可能です。</p>
  </div>
  <div class="page">
    ${continuedLines.length > 0 && renderTable({ title: HISTORY_TITLE, lines: continuedLines, minRowCount: 0, yearStyle })}
    ${renderTable({ title: '免許・資格', lines: qualificationLines, minRowCount: QUALIFICATION_ROW_COUNT, yearStyle })}
    ${renderAppeal(resume)}
    <section class="box requests">
      <h2>本人希望記入欄（特に給料・職種・勤務時間・勤務地・その他についての希望などがあれば記入）</h2>
      <p class="text">${resume.requests.trim() || DEFAULT_REQUESTS}</p>
    </section>
  </div>`;
}
