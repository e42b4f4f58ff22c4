import { splitLinks } from './splitLinks';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

describe('splitLinks', () => {
  it.each([
    ['See https://aoba.example/jobs?id=1.', 'https://aoba.example/jobs?id=1'],
    ['詳しくはhttps://aoba.example/jobsをご覧ください。', 'https://aoba.example/jobs'],
    ['（https://aoba.example/jobs）', 'https://aoba.example/jobs'],
    ['www.example.com', 'https://www.example.com'],
    ['Write to ken@example.com', 'mailto:ken@example.com'],
  ])('finds the link in %s', (text, expectedUrl) => {
    expect(listUrls(text)).toEqual([expectedUrl]);
  });

  it.each(['javascript:alert(1)', 'engawa://offers', 'file:///photo.jpg', '<b>&"</b>'])(
    'leaves %s as text',
    (text) => {
      expect(splitLinks(text)).toEqual([{ text }]);
    },
  );

  it('keeps every character of the text', () => {
    const text = '𠮷さん\n\n  https://aoba.example 👨‍👩‍👧‍👦 です';

    expect(
      splitLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
