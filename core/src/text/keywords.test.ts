import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildKeywordIndexKeys, buildKeywordQueryKeys, matchesKeyword, splitKeyword } from './keywords';
import { normalizeSearchText } from './normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['ｴﾝｼﾞﾆｱ', 'えんじにあ'],
    ['エンジニア', 'えんじにあ'],
    ['ＩＴ', 'it'],
    ['コーヒー', 'こーひー'],
    ['　東京　 デザイン\n', '東京 でざいん'],
    ['Nguyễn Café', 'nguyen cafe'],
    ['O’Neil 5–day', "o'neil 5-day"],
    ['葛\u{E0100}飾\u200b区', '葛飾区'],
    ['𠮷野', '𠮷野'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('splitKeyword', () => {
  it('splits at spaces and Japanese punctuation, and drops repeats', () => {
    expect(splitKeyword('「東京」、企画・営業　東京')).toEqual(['東京', '企画', '営業']);
  });
});

describe('matchesKeyword', () => {
  it.each([
    ['IT', 'みなもITラボ', true],
    ['IT', 'Fruit with city', false],
    ['book', 'Notebooks', true],
    ['東京 営業', '東京の企画', false],
    ['', 'Anything', true],
  ])('for %j in %j is %s', (keyword, text, expectedResult) => {
    expect(matchesKeyword([text], keyword)).toBe(expectedResult);
  });

  it('does not match a term across two texts', () => {
    expect(matchesKeyword(['東', '京'], '東京')).toBe(false);
  });
});

describe('buildKeywordQueryKeys', () => {
  it('keeps at most 10 keys, with one of each term', () => {
    const keys = buildKeywordQueryKeys('internationalization 食');

    expect(keys).toHaveLength(10);
    expect(keys).toEqual(expect.arrayContaining(buildKeywordQueryKeys('食')));
  });

  it('yields plain field names for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (keyword) =>
      buildKeywordQueryKeys(keyword).every((key) => /^[gw]\w+$/.test(key)),
    );

    fc.assert(property, { seed: 1 });
  });

  it('yields only keys that a matching text is indexed with', () => {
    const unit = fc.constantFrom('a', 'Ｂ', '1', 'ガ', 'ｶ', 'ﾞ', 'ー', '𠮷', ' ', '・');
    const property = fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 3 }), (text, keyword) => {
      fc.pre(matchesKeyword([text], keyword));
      expect(buildKeywordIndexKeys([text])).toEqual(expect.arrayContaining(buildKeywordQueryKeys(keyword)));
    });

    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});
