import type { ComponentProps, ReactElement } from 'react';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface LoadingScreenProps extends Pick<ScreenHeaderProps, 'title' | 'variant'> {
  /** A query that has no data yet. */
  query: ComponentProps<typeof QueryView>['query'];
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
