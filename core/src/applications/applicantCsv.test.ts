import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { EMPTY_RESUME } from '../resume';
import { buildApplicantCsv, exportedApplicationSchema } from './applicantCsv';

function buildCsv(resumeOverrides: object = {}, overrides: object = {}) {
  const application = exportedApplicationSchema.parse({
    id: 'posting_student',
    postingId: 'posting',
    postingTitle: 'Engineer',
    companyId: 'company',
    companyName: 'Aoba',
    studentId: 'student',
    status: 'submitted',
    offerResponse: null,
    resume: {
      ...EMPTY_RESUME,
      birthDate: '2005-04-01',
      gradYear: 2028,
      phone: '+819012345678',
      ...resumeOverrides,
    },
    entrySheet: null,
    createdAt: Date.parse('2027-01-10T15:00:00Z'),
    updatedAt: 0,
    ...overrides,
  });
  return buildApplicantCsv([application], {
    language: 'ja',
    deletedUser: 'deleted user',
    getColumnLabel: (column) => column,
    getStageLabel: (stage) => stage,
  });
}

function parseRow(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

describe('buildApplicantCsv', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsv()).toMatch(/^\uFEFFfullName,/);
  });

  it.each(['髙﨑　𠮷乃', 'O\'Neil, "Jo"', '<b>&"</b>', 'first line\nsecond line'])(
    'keeps the text %j',
    (selfPr) => {
      expect(parseRow(buildCsv({ selfPr }))?.selfPr).toBe(selfPr);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', ' =1+1', '\t1', '=1+1\nsecond line'])(
    'prefixes the formula %j with an apostrophe',
    (selfPr) => {
      expect(parseRow(buildCsv({ selfPr }))?.selfPr).toBe(`'${selfPr}`);
    },
  );

  it.each([
    ['+819012345678', '090-1234-5678'],
    ['+821020000000', '(+82) 10 2000 0000'],
  ])('writes the phone number %s as the text %s', (phone, expectedCell) => {
    expect(parseRow(buildCsv({ phone }))?.phone).toBe(expectedCell);
  });

  it('keeps the leading zero of a postal code', () => {
    expect(parseRow(buildCsv({ postalCode: '0600001' }))?.postalCode).toBe('060-0001');
  });

  it('dates the application in Japan', () => {
    expect(parseRow(buildCsv())?.appliedOn).toBe('2027-01-11');
  });

  it('writes the response to a job offer as the status', () => {
    expect(parseRow(buildCsv({}, { status: 'offer', offerResponse: 'declined' }))?.status).toBe('declined');
  });

  it('writes each question above its answer', () => {
    const questions = ['1', '2'].map((number) => ({
      q: `Q${number}`,
      a: `A${number}`,
      characterLimit: null,
    }));

    expect(parseRow(buildCsv({}, { entrySheet: { title: '', questions } }))?.entrySheet).toBe(
      'Q1\nA1\n\nQ2\nA2',
    );
  });

  it('names a deleted user and leaves their details empty', () => {
    expect(parseRow(buildCsv({}, { resume: null }))).toMatchObject({ fullName: 'deleted user', phone: '' });
  });

  it('keeps the row of an application with malformed copies', () => {
    const csv = buildCsv(
      { fullName: 'Hana', education: [1], prefecture: 'unknown' },
      { entrySheet: { title: '', questions: [1] } },
    );

    expect(parseRow(csv)).toMatchObject({ fullName: 'Hana', prefecture: '', entrySheet: '' });
  });
});
