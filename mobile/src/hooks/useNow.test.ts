import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

it('renews the time on returning to the foreground, before its interval has passed', () => {
  const returnTime = new Date('2027-01-15T00:00:00+09:00');
  jest.useFakeTimers({ now: new Date('2027-01-14T20:00:00+09:00') });
  const { result } = renderHook(() => useNow());
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(returnTime);

  act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(returnTime);
});
