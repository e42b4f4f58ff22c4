import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { CrashScreen } from '../components/CrashScreen';
import { reportError } from '../services/reportError';
import { useServices } from '../services/useServices';
import { showFailure } from '../stores/feedbackStore';
import { clearQueryCache } from './queryCache';

/**
 * Saved queries are restored without their schemas, so a crash may come from one of the wrong shape. A restart
 * clears them, and the first one happens unasked if any are in the cache.
 */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const [launchedAtMs] = useState(Date.now);
  const [hasRestarted, setHasRestarted] = useState(false);

  function hasRestoredData(): boolean {
    const queries = queryClient.getQueryCache().getAll();
    return queries.some(({ state }) => state.data !== undefined && state.dataUpdatedAt < launchedAtMs);
  }

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        !hasRestarted && hasRestoredData() ? (
          <AutomaticRestart onRestart={resetErrorBoundary} />
        ) : (
          <CrashScreen onRestart={resetErrorBoundary} />
        )
      }
      onError={(error) => reportError(crashReporter, error)}
      onReset={() => {
        clearQueryCache(queryClient);
        setHasRestarted(true);
      }}
    >
      {children}
    </ErrorBoundary>
  );
}

function AutomaticRestart({ onRestart }: { onRestart: () => void }): null {
  const { t } = useTranslation();
  useEffect(() => {
    showFailure(t('common.crashMessage'));
    onRestart();
  }, [onRestart, t]);
  return null;
}
