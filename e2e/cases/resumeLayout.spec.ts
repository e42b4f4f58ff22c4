import { buildResumeHtml, PDF_PAGE, type Resume, PDF_TEMPLATES, type PdfTemplate } from '@engawa/core';
import { range } from 'es-toolkit';
import { buildPrintableResume } from '../../test/support/buildPrintableResume';
import { devServer } from '../../test/support/testBackend';
import { expect, test } from '../harness/fixtures';
import { readPdf } from '../harness/readPdf';

async function printResume(template: PdfTemplate, fields: Partial<Resume> = {}) {
  return readPdf(await devServer.printPdf(buildResumeHtml(buildPrintableResume(fields, { template }))));
}

function buildEducation(rowCount: number) {
  return range(rowCount).map((index) => ({
    id: `row-${index}`,
    school: `第${index}学校`,
    from: `${2000 + index}-04-01`,
    to: `${2001 + index}-03-01`,
  }));
}

test('a 履歴書 with only basic info has two A4 pages', async () => {
  const { pages } = await printResume('rirekisho');

  const a4 = { widthPt: expect.closeTo(595, -1), heightPt: expect.closeTo(842, -1) };
  expect(pages).toMatchObject([a4, a4]);
});

test('a 履歴書 stays on two pages when its history and qualifications run a few rows over', async () => {
  const qualifications = range(8).map((index) => ({
    id: `row-${index}`,
    name: '資格',
    obtained: '2025-06-01',
  }));

  const { pages } = await printResume('rirekisho', { education: buildEducation(7), qualifications });

  expect(pages).toHaveLength(2);
});

for (const template of PDF_TEMPLATES) {
  test(`the ${template} template carries a QR code that scans`, async () => {
    const { pages } = await printResume(template);

    expect(await pages[0]!.scanQrCode()).toBe(buildPrintableResume().qrUrl);
  });

  test(`the ${template} template loses nothing of 25 rows and 2,000 characters`, async () => {
    const education = buildEducation(25);
    const selfPr = range(250)
      .map((index) => `経験その${String(index).padStart(3, '0')}。`)
      .join('');

    const { text } = await printResume(template, { education, selfPr });

    expect(education.filter(({ school }) => !text.includes(school))).toEqual([]);
    expect(text).toContain(selfPr);
  });

  test(`the ${template} template wraps 200 letters without a space inside the margins`, async () => {
    const word = 'W'.repeat(200);
    const education = [{ ...buildEducation(1)[0]!, school: word }];

    const { pages } = await printResume(template, { address: word, email: word, selfPr: word, education });

    const textRightPt = Math.max(...pages.map((page) => page.textRightPt));
    expect(textRightPt).toBeLessThanOrEqual(PDF_PAGE.width - PDF_PAGE.margin + 1);
  });
}
