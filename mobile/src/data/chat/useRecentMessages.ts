import { useServices } from '../../services/useServices';
import { listenToQuery } from '../listeners';
import { type LiveQuery, useLiveQuery } from '../useLiveQuery';
import { chatKeys } from './chatKeys';
import { buildPageQuery, extendPage, type MessagePage, parsePage } from './messagePage';

/** With the thread, 3 read states, 3 meetings and the block, opening a chat takes up to 25 reads. */
export const RECENT_PAGE_SIZE = 17;

/** The newest messages, and every one that arrives while the hook is mounted. */
export function useRecentMessages(threadId: string): LiveQuery<MessagePage> {
  const { firestore } = useServices().backend;
  return useLiveQuery<MessagePage>({
    queryKey: chatKeys.recentMessages(threadId),
    isPersisted: true,
    listen: (onData, onError) => {
      let page: MessagePage = { messages: [], hasOlder: false };
      return listenToQuery(
        buildPageQuery(firestore, threadId, RECENT_PAGE_SIZE),
        ({ docs }) => {
          page = extendPage(page, parsePage(docs, RECENT_PAGE_SIZE));
          onData(page);
        },
        onError,
      );
    },
  });
}
