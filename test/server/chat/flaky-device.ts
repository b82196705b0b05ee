import { setTimeout as sleep } from 'node:timers/promises';
import { completeUpTo, mergeMessages } from '@tarima/contract';
import { apiClient } from '../../support/client';
import { device } from '../../support/chat';

/** Tries again after a lost connection or an outage. Any other refusal fails the test. */
async function persist(attempt) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (error.code !== 'unavailable' && !error.message.includes('disconnected')) throw error;
      await sleep(10);
    }
  }
}

/** A client that keeps to the protocol: it resends until acknowledged, and catches up over HTTP. */
export async function flakyDevice(server, member, chat) {
  const eager = { reconnection: true, reconnectionDelay: 5, reconnectionDelayMax: 200 };
  const phone = await device(server, member, eager);
  const api = apiClient(server.url, member);
  const counts = { resent: 0, caughtUp: 0 };
  /** What its user has been shown. Nothing is ever taken back or slipped in. */
  const shown = [];
  let held = [{ seq: 0 }];

  function take(messages) {
    held = mergeMessages(held, messages);
    shown.push(...held.slice(shown.length + 1, completeUpTo(held) + 1));
  }

  async function catchUp() {
    const query = { after: completeUpTo(held), limit: 50 };
    const page = await persist(() => api.listMessages({ params: { id: chat.id }, query }));
    const before = held.length;
    take(page.items);
    counts.caughtUp += held.length - before;
    if (page.next_cursor) await catchUp();
  }

  phone.socket.on('connect', catchUp).on('message:new', async (message) => {
    take([message]);
    if (completeUpTo(held) < message.seq) await catchUp();
  });

  return {
    ...phone,
    member,
    shown,
    counts,
    /** Drops the TCP connection with no goodbye, as a tunnel does. */
    cut: () => phone.socket.io.engine.transport.ws?.terminate(),
    async send(content) {
      let attempts = 0;
      await persist(() => {
        attempts += 1;
        return phone.send(chat, content);
      });
      counts.resent += attempts - 1;
    },
  };
}
