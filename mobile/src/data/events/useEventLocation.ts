import { type CompanyEvent, eventLinkSchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { eventKeys } from './eventKeys';

/** The address, or an online event's link, which only its company and those who hold a seat may read. */
export function useEventLocation({ id, isOnline, location }: CompanyEvent): LiveQuery<string> {
  const linkQuery = requireData(
    useLiveDocument({
      queryKey: eventKeys.link(id),
      path: `eventLinks/${id}`,
      schema: eventLinkSchema,
      isEnabled: isOnline,
      isPersisted: true,
    }),
  );
  return { ...linkQuery, data: isOnline ? linkQuery.data?.url : location };
}
