import type { Thread } from '@engawa/core';
import { createContext, use } from 'react';

/** What every row of a chat shares. */
interface Chat extends Pick<Thread, 'studentName' | 'studentPhotoKey' | 'isOpen'> {
  threadId: string;
  /** Opens the actions for a message's text. */
  selectText: (text: string) => void;
  copyText: (text: string) => void;
  viewImage: (imageKey: string) => void;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (chat === null) throw new Error('useChat was called outside ChatContext');
  return chat;
}
