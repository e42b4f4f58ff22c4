import { describe, expect, it } from 'vitest';
import { createCompanyProfileFormSchema } from './companyProfileForm';

function parseField(fieldName: string, input: string) {
  return createCompanyProfileFormSchema(2027).safeParse({
    name: 'Minamo Labs',
    industry: 'it',
    prefecture: 'tokyo',
    overview: '',
    foundedYear: '',
    employees: '',
    website: '',
    [fieldName]: input,
  });
}

describe('createCompanyProfileFormSchema', () => {
  it.each([
    ['foundedYear', '２０１７年', 2017],
    ['foundedYear', '578', 578],
    ['foundedYear', ' ', null],
    ['employees', '１，２００名', 1_200],
    ['website', 'minamo.example', 'https://minamo.example'],
    ['website', ' Https://minamo.example/Jobs ', 'https://minamo.example/Jobs'],
    ['website', 'ｍｉｎａｍｏ．ｅｘａｍｐｌｅ', 'https://minamo.example'],
    ['website', '', ''],
  ])('reads %s %j as %j', (fieldName, input, expectedValue) => {
    expect(parseField(fieldName, input).data).toMatchObject({ [fieldName]: expectedValue });
  });

  it.each([
    ['foundedYear', '17', 'year'],
    ['foundedYear', '2028', 'year'],
    ['employees', '10-20', 'number'],
    ['employees', '1.5', 'number'],
    ['employees', '0', 'number'],
    ['website', 'javascript:alert(1)', 'url'],
    ['website', 'ftp://minamo.example', 'url'],
    ['website', 'jobs@minamo.example', 'url'],
    ['website', 'minamo labs', 'url'],
    ['website', `minamo.example/${'a'.repeat(280)}`, 'url'],
  ])('refuses %s %j with the message %s', (fieldName, input, expectedCode) => {
    expect(parseField(fieldName, input).error?.issues).toMatchObject([{ message: expectedCode }]);
  });
});
