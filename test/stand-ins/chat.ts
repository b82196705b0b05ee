import { EventEmitter } from 'node:events';
import { createMessage } from './chat-records';

/** An in-process emitter with the socket's events. Tests call `emit` in the server's place. */
export function createChatStandIn(store) {
  const emitter = new EventEmitter();
  return {
    emit: (event, payload) => emitter.emit(event, payload),
    connect: jest.fn((_token, listeners) => {
      for (const [event, listener] of Object.entries(listeners)) emitter.on(event, listener);
      emitter.emit('connect');
    }),
    reconnect: jest.fn(),
    disconnect: jest.fn(() => void emitter.removeAllListeners()),
    markRead: jest.fn(async () => undefined),
    sendMessage: jest.fn(async ({ conversation_id, client_id, body = null }) => {
      const seq = store.messages.length + 1;
      const message = createMessage({
        conversation_id,
        client_id,
        body,
        seq,
        sender_id: store.user.id,
      });
      store.messages.push(message);
      emitter.emit('message:new', message);
      return message;
    }),
  };
}
