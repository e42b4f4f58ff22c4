import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createQueryClient } from '../../../mobile/src/data/queryCache';
import { i18n } from '../../../mobile/src/i18n/i18n';
import type { Services } from '../../../mobile/src/services/Services';
import { ServicesContext } from '../../../mobile/src/services/useServices';
import { setIsOnline } from '../../support/mocks/netInfo';

const SERVICES = { backend: {} } as Services;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Renders a hook of the data layer without a backend, on fake timers. */
export function renderDataHook<Result, Props>(useHook: (props: Props) => Result, initialProps?: Props) {
  const queryClient = createQueryClient();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={SERVICES}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      </I18nextProvider>
    );
  }
  return { ...renderHook(useHook, { initialProps, wrapper: Providers }), queryClient };
}

/** Runs `action`, then renders what the query cache notifies in its next tick. */
export function runAndRender(action: () => unknown) {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(1);
  });
}

export function advanceTimers(durationMs: number) {
  return runAndRender(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Switches the network for the hooks, as `useConnectivitySync` does in the app. */
export function switchNetwork(isOnline: boolean) {
  setIsOnline(isOnline);
  return runAndRender(() => onlineManager.setOnline(isOnline));
}
