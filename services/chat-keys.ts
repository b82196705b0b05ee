export const chatKeys = {
  inbox: ['chat', 'inbox'],
  list: ['chat', 'list'],
  threads: ['chat', 'threads'],
  thread: (conversationId: string) => ['chat', 'threads', conversationId],
  histories: ['chat', 'histories'],
  history: (conversationId: string) => ['chat', 'histories', conversationId],
  catchUp: (conversationId: string, afterSeq: number) => [
    'chat',
    'catch-up',
    conversationId,
    afterSeq,
  ],
} as const;
