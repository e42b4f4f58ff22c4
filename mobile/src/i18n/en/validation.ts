import type { ValidationCode } from '@engawa/core';

export const validation = {
  invalid: 'Check this entry',
  required: 'Fill this in',
  too_long: 'This is over the limit. Shorten it a little',
  mobile_number: 'Enter a mobile number',
  invite_code: 'An invite code has 12 letters and digits',
  date: 'Enter a date like 2005/4/1, year first',
  month: 'Enter a year and month like 2024/4',
  date_order: 'The end comes before the start',
  past_date: 'This has already passed',
  duplicate_time: 'This time is already in the list',
  booked_time: 'You have another meeting then',
  birth_date: 'Check the year you were born',
  year: 'Enter a year like 2017',
  number: 'Enter a whole number',
  character_limit: 'Enter a number from 1 to 2,000',
  kana: 'Use hiragana or katakana',
  email: 'Enter an address like name@example.com',
  postal_code: 'Enter 7 digits, like 100-0001',
  url: 'Enter a link like https://example.com',
} satisfies Record<ValidationCode, string>;
