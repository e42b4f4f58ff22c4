import type { RouteTable } from '../RouteTable';

export type ChatRouteParams = {
  Chat: { threadId: string };
};

export const CHAT_ROUTES: RouteTable<ChatRouteParams> = {};
