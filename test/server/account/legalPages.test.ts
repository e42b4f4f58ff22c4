import { buildLegalPageUrl, LANGUAGES, LEGAL_PAGE_NAMES } from '@engawa/core';
import { describe, expect, it } from 'vitest';
import { buildOperatorConfig } from '../../../dev/backend/operatorConfig';
import { buildLegalPage } from '../../../functions/src/account/legal/buildLegalPage';
import { TEST_BACKEND } from '../../support/testBackend';

const { webUrl, operatorContact } = buildOperatorConfig(TEST_BACKEND);

async function fetchPage(url: string, browserLanguage: string) {
  return (await fetch(url, { headers: { 'Accept-Language': browserLanguage } })).text();
}

describe.each(LEGAL_PAGE_NAMES)('the %s page', (pageName) => {
  it.each(LANGUAGES)("is served in %s with the operator's contact", async (language) => {
    const html = await fetchPage(buildLegalPageUrl(webUrl, pageName, language), 'fr');

    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(`mailto:${operatorContact}`);
  });
});

it("follows the browser's language when the path names none", async () => {
  expect(await fetchPage(`${webUrl}/privacy`, 'ja')).toContain('<h1>プライバシーポリシー</h1>');
});

it.each(['terms', 'terms/en'])('links from /%s to the privacy page', async (path) => {
  const pageUrl = `${webUrl}/${path}`;

  const href = (await fetchPage(pageUrl, 'en')).match(/href="([^"]*)">Privacy policy/)![1]!;

  expect(new URL(href, pageUrl).href).toBe(`${webUrl}/privacy/en`);
});

it("escapes the operator's name", () => {
  const config = { operatorName: '<b>A&B</b>', operatorContact, hashSecret: '' };

  const { html } = buildLegalPage(config, 'terms', { slug: '', language: 'en' });

  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
});
