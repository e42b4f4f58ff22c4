export const chatKeys = {
  threads: () => ['chat', 'threads'] as const,
  unreadThreads: () => ['chat', 'unreadThreads'] as const,
  thread: (threadId: string) => ['chat', 'thread', threadId] as const,
  readStates: (threadId: string) => ['chat', 'readStates', threadId] as const,
  studentReadState: (threadId: string) => ['chat', 'studentReadState', threadId] as const,
  recentMessages: (threadId: string) => ['chat', 'recentMessages', threadId] as const,
  olderMessages: (threadId: string, cursorId: string) =>
    ['chat', 'olderMessages', threadId, cursorId] as const,
};
