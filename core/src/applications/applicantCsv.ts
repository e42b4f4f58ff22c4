import Papa from 'papaparse';
import { z } from 'zod';
import { formatPhoneNumber, isJapanesePhoneNumber } from '../auth';
import { getPrefectureName, type Language, PREFECTURES } from '../catalog';
import { getJapanDate } from '../dates';
import { entrySheetContentSchema } from '../entrySheets';
import { formatPostalCode } from '../resume';
import { applicationOverviewSchema } from './application';
import { type ApplicationStage, getApplicationStage } from './applicationStatus';

/** Without it, Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's own pattern misses multi-line cells and the full-width signs that Japanese Excel accepts. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** An application with the fields that are exported. A malformed part is left out, and the row stays. */
export const exportedApplicationSchema = applicationOverviewSchema.extend({
  resume: z
    .object({
      fullName: z.string(),
      kana: z.string(),
      birthDate: z.string(),
      school: z.string(),
      faculty: z.string(),
      gradYear: z.number(),
      phone: z.string(),
      email: z.string(),
      postalCode: z.string(),
      prefecture: z.enum(PREFECTURES).nullable().catch(null),
      address: z.string(),
      selfPr: z.string(),
      motivation: z.string(),
    })
    .nullable(),
  entrySheet: entrySheetContentSchema.nullable().catch(null),
});
type ExportedApplication = z.output<typeof exportedApplicationSchema>;

const CSV_COLUMNS = [
  'fullName',
  'kana',
  'status',
  'appliedOn',
  'school',
  'faculty',
  'gradYear',
  'birthDate',
  'phone',
  'email',
  'postalCode',
  'prefecture',
  'address',
  'selfPr',
  'motivation',
  'entrySheet',
] as const;
type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvLabels {
  language: Language;
  deletedUser: string;
  getColumnLabel: (column: CsvColumn) => string;
  getStageLabel: (stage: ApplicationStage) => string;
}

/** Separators keep Excel from reading a number, and the parentheses keep `+` from starting a formula. */
function formatPhoneCell(phone: string): string {
  const formattedPhone = formatPhoneNumber(phone);
  return isJapanesePhoneNumber(phone) ? formattedPhone : formattedPhone.replace(/^\+\d+/, '($&)');
}

function buildRow(
  application: ExportedApplication,
  labels: CsvLabels,
): Partial<Record<CsvColumn, string | number>> {
  const { resume, entrySheet } = application;
  const statusCells = {
    status: labels.getStageLabel(getApplicationStage(application)),
    appliedOn: getJapanDate(application.createdAt),
  };
  if (resume === null) return { ...statusCells, fullName: labels.deletedUser };
  return {
    ...statusCells,
    ...resume,
    phone: formatPhoneCell(resume.phone),
    // Excel drops the leading zero of seven bare digits.
    postalCode: resume.postalCode && formatPostalCode(resume.postalCode),
    prefecture: resume.prefecture === null ? '' : getPrefectureName(resume.prefecture, labels.language),
    entrySheet: entrySheet?.questions.map(({ q, a }) => `${q}\n${a}`).join('\n\n'),
  };
}

export function buildApplicantCsv(applications: ExportedApplication[], labels: CsvLabels): string {
  const rows = applications.map((application) => buildRow(application, labels));
  const table = [
    CSV_COLUMNS.map((column) => labels.getColumnLabel(column)),
    ...rows.map((row) => CSV_COLUMNS.map((column) => row[column] ?? '')),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
