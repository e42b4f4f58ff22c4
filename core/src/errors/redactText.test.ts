import { expect, it } from 'vitest';
import { redactText } from './redactText';

it.each([
  ['PUT https://s3.example/a.jpg?X-Amz-Signature=abc failed', 'PUT https://s3.example/a.jpg failed'],
  ['cannot render "My grades are not good"', 'cannot render "…"'],
  ['code 012345 for +819012345678 or 090-1234-5678', 'code … for … or …'],
  ['status 503 after 15000 ms', 'status 503 after 15000 ms'],
])('turns %s into %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});
