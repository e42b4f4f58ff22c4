import { describe, expect, it } from 'vitest';
import { findOtherCompanyNames } from './findCompanyNames';

describe('findOtherCompanyNames', () => {
  it.each([
    ['こもれび食品株式会社', 'こもれび食品のスープが好きです。'],
    ['㈱しおりブックス', 'しおりﾌﾞｯｸｽで働きたいです。'],
    ['Minamo Labs, Inc.', 'I admire minamo labs.'],
    ['Akari Co., Ltd.', 'Ａｋａｒｉのバスに乗りました。'],
    ['C++ Works (Japan)', 'C++ Works (Japan) is my first choice.'],
  ])('finds %s in %j', (companyName, answer) => {
    expect(findOtherCompanyNames(answer, { expectedNames: [], knownNames: [companyName] })).toEqual([
      companyName,
    ]);
  });

  it.each([
    ['Line', 'I drew a line under it.'],
    ['Art', 'Articles take time.'],
    ['株式会社ライン', 'オンラインで学びました。'],
    ['株式会社森', '森を歩くのが趣味です。'],
    ['', 'Any answer.'],
  ])('does not find %j in %j', (companyName, answer) => {
    expect(findOtherCompanyNames(answer, { expectedNames: [], knownNames: [companyName] })).toEqual([]);
  });

  it('ignores an expected company under another spelling', () => {
    const names = { expectedNames: ['こもれび食品株式会社'], knownNames: ['こもれび食品', 'こもれび'] };

    expect(findOtherCompanyNames('こもれび食品を志望します。', names)).toEqual([]);
  });

  it('reports a company once', () => {
    const names = { expectedNames: [], knownNames: ['Akari Inc.', 'Akari'] };

    expect(findOtherCompanyNames('I like Akari.', names)).toEqual(['Akari Inc.']);
  });
});
