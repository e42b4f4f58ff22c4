import type { InterestDirection } from '@engawa/core';
import type { ReactElement } from 'react';
import { PagedList } from '../../components/PagedList';
import { useInterestList } from '../../data/interests/useInterestList';
import { useNow } from '../../hooks/useNow';
import { InterestCard } from './InterestCard';
import { useInterestResponse } from './useInterestResponse';

interface InterestListProps {
  direction: InterestDirection;
  empty: ReactElement;
  header?: ReactElement;
}

export function InterestList({ direction, empty, header }: InterestListProps): ReactElement {
  const list = useInterestList(direction);
  const responder = useInterestResponse();
  const now = useNow();
  return (
    <PagedList
      key={direction}
      list={list}
      keyExtractor={({ id }) => id}
      renderItem={(interest) => <InterestCard interest={interest} responder={responder} now={now} />}
      skeleton="card"
      header={header}
      empty={empty}
    />
  );
}
