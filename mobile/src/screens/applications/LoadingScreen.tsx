import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import type { LiveQuery } from '../../data/useLiveQuery';

interface LoadingScreenProps extends Pick<ScreenHeaderProps, 'title' | 'variant'> {
  /** A query that has no data yet. */
  query: LiveQuery<unknown>;
}

/** The skeleton or error of a screen whose header and footer depend on its data. */
export function LoadingScreen({ query, ...headerProps }: LoadingScreenProps): ReactElement {
  return (
    <Screen {...headerProps}>
      <QueryView query={query} skeleton={headerProps.variant === 'tab' ? 'card' : 'detail'}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
