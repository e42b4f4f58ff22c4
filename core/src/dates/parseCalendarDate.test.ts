import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatEraYear } from './formatEraYear';
import { parseCalendarDate, parseCalendarMonth } from './parseCalendarDate';
import { splitCalendarDate } from './splitCalendarDate';

const dateArbitrary = fc
  .date({ min: new Date('1927-01-01'), max: new Date('2080-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

describe('parseCalendarDate', () => {
  it.each([
    '2005/4/1',
    '2005-04-01',
    '20050401',
    '２００５年４月１日',
    '平成17年4月1日',
    'H17.4.1',
    'ｈ１７．４．１',
    '平成 17年 4月 1日',
    '㍻17年4月1日',
    '2005ー4ー1',
    '2005・4・1',
    ' 2005 4 1 ',
  ])('reads %s as 2005-04-01', (input) => {
    expect(parseCalendarDate(input)).toBe('2005-04-01');
  });

  it('reads 元年 as the first year of an era', () => {
    expect(parseCalendarDate('令和元年5月1日')).toBe('2019-05-01');
  });

  it.each(['2005/2/30', 'H17.2.30', '2005/13/1', '2001/2/29', 'H0.4.1', '0005/4/1', '', '2005/4/1 or so'])(
    'rejects the invalid date "%s"',
    (input) => {
      expect(parseCalendarDate(input)).toBeNull();
    },
  );

  it.each(['04/01/05', '4/1/2005', '2005111', '050401', '17.4.1', '2005/4'])(
    'rejects the ambiguous date %s',
    (input) => {
      expect(parseCalendarDate(input)).toBeNull();
    },
  );

  it('reads back every date that is written with its era year', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const { month, day } = splitCalendarDate(date);
        expect(parseCalendarDate(`${formatEraYear(date)}${month}月${day}日`)).toBe(date);
      }),
      { seed: 1 },
    );
  });
});

describe('parseCalendarMonth', () => {
  it.each(['2024/4', '202404', '２０２４年４月', 'R6.4', '令和6年4月', '2024/4/1'])(
    'reads %s as 2024-04-01',
    (input) => {
      expect(parseCalendarMonth(input)).toBe('2024-04-01');
    },
  );

  it.each(['2024', '2024/13', '4/2024', '24/4'])('rejects %s', (input) => {
    expect(parseCalendarMonth(input)).toBeNull();
  });
});
