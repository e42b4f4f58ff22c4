import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildPrintableResume } from '../../../test/support/buildPrintableResume';
import { EMPTY_RESUME, type Resume } from '../resume';
import { buildResumeHtml } from './buildResumeHtml';
import { PDF_TEMPLATES } from './printableResume';

function fillTextFields(text: string): Partial<Resume> {
  const period = { from: '2024-04-01', to: '2026-03-01' };
  return {
    fullName: text,
    address: text,
    email: text,
    selfPr: text,
    motivation: text,
    requests: text,
    education: [{ id: 'a', school: text, ...period }],
    workHistory: [{ id: 'b', employer: text, position: text, ...period }],
    qualifications: [{ id: 'c', name: text, obtained: '2025-06-01' }],
  };
}

afterEach(() => vi.unstubAllEnvs());

describe.each(PDF_TEMPLATES)('the %s template', (template) => {
  const buildHtml = (fields: Partial<Resume>) => buildResumeHtml(buildPrintableResume(fields, { template }));

  it('escapes markup in every field', () => {
    const text = '<b>&"</b>';

    const html = buildHtml({ ...fillTextFields(text), kana: text, gender: text });

    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&amp;&quot;&lt;/b&gt;');
  });

  it.each(['髙﨑　𠮷乃', 'Nguyễn Thị Hà', '\uFA19田'])('prints %s unchanged in its ten fields', (text) => {
    const [, body] = buildHtml(fillTextFields(text)).split('<body>');

    expect(body!.split(text).length).toBeGreaterThan(10);
  });

  it('prints no missing value for an empty résumé', () => {
    expect(buildHtml(EMPTY_RESUME)).not.toMatch(/undefined|null|false|NaN|\[object/);
  });

  it('selects Japanese glyph forms', () => {
    expect(buildHtml({})).toContain('<html lang="ja">');
  });

  it('has no QR code when qrUrl is null', () => {
    expect(buildResumeHtml(buildPrintableResume({}, { template, qrUrl: null }))).not.toContain('<svg');
  });
});

describe('the rirekisho template', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('prints the same birth date in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(buildResumeHtml(buildPrintableResume({ birthDate: '2005-04-01' }))).toContain(
      '2005年4月1日生　（満21歳）',
    );
  });

  it('prints no Western year when yearStyle is era', () => {
    const html = buildResumeHtml(
      buildPrintableResume(fillTextFields('text'), { yearStyle: 'era', qrUrl: null }),
    );

    expect(html).toContain('令和9年1月11日現在');
    expect(html).not.toMatch(/20\d\d/);
  });

  it('prints kana as hiragana', () => {
    expect(buildResumeHtml(buildPrintableResume({ kana: 'ｱｵｷ ﾙｰｼｰ' }))).toContain('あおき るーしー');
  });
});

describe('the english template', () => {
  it('leaves out the birth date, gender and photo', () => {
    const document = buildPrintableResume(
      { birthDate: '1999-06-15', gender: 'Female' },
      { template: 'english', photoDataUrl: 'data:image/jpeg;base64,AAAA', qrUrl: null },
    );

    expect(buildResumeHtml(document)).not.toMatch(/1999|Female|<img/);
  });

  it('prints the same month west of Greenwich', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(buildResumeHtml(buildPrintableResume(fillTextFields('text'), { template: 'english' }))).toContain(
      'Apr 2024 – Mar 2026',
    );
  });
});
