import { ChatScreen } from '../../screens/chat/ChatScreen';
import type { RouteTable } from '../RouteTable';

export type ChatRouteParams = {
  Chat: { threadId: string };
};

export const CHAT_ROUTES: RouteTable<ChatRouteParams> = {
  Chat: { component: ChatScreen, audience: 'member', path: 'threads/:threadId' },
};
