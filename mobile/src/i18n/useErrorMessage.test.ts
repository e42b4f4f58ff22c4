import { DomainError } from '@engawa/core';
import { renderHook } from '@testing-library/react-native';
import './i18n';
import { useErrorMessage } from './useErrorMessage';

it.each([
  [90, /90 min/],
  [1_390, /24 hours/],
])('words a rate limit that lasts %d minutes as %s', (minutes, expectedText) => {
  const getErrorMessage = renderHook(useErrorMessage).result.current;

  expect(getErrorMessage(new DomainError('rate_limited', 'limit reached', { minutes }))).toMatch(
    expectedText,
  );
});
