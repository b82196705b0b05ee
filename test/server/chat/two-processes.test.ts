import { expect, test } from 'vitest';
import { Random } from '../../../scripts/lib/random';
import { MessageRow } from '../../../server/src/chat/message.entity';
import { openWith } from '../../support/chat';
import { serverProcesses } from '../../support/processes';
import { testServer } from '../../support/server';
import { flakyDevice } from './flaky-device';

const EACH = 250;
const server = await testServer();

const bodiesOf = (sender) =>
  Array.from({ length: EACH }, (_, index) =>
    sender === 0 && index === 100 ? '🎸'.repeat(2000) : `${sender} says ${index}`,
  );

async function pairAcross([one, other]) {
  const [ana, ben] = [await server.member(), await server.member()];
  const chat = await openWith(ana, ben.profile);
  return [await flakyDevice(one, ana, chat), await flakyDevice(other, ben, chat)];
}

test('1,000 messages across two processes and random cuts each arrive once and in order', async () => {
  const { processes, cutDatabase } = await serverProcesses(server, 2);
  const pairs = [await pairAcross(processes), await pairAcross(processes)];
  const devices = pairs.flat();

  await Promise.all(
    devices.map(async (device, sender) => {
      const random = new Random(`cuts ${sender}`);
      for (const [index, body] of bodiesOf(sender).entries()) {
        const sending = device.send({ body, client_id: `draft-${index}` });
        if (random.chance(0.1)) setTimeout(random.pick(devices).cut, random.int(0, 4));
        if (sender === 0 && index === 150) expect(await cutDatabase()).toBeGreaterThan(0);
        await sending;
      }
    }),
  );

  await expect
    .poll(() => devices.map(({ shown }) => shown.length))
    .toEqual(Array(4).fill(2 * EACH));
  expect(await server.db.count(MessageRow)).toBe(4 * EACH);
  for (const [one, other] of pairs) {
    expect(one.shown.map(({ id }) => id)).toEqual(other.shown.map(({ id }) => id));
    for (const [sender, reader] of [
      [one, other],
      [other, one],
    ]) {
      const received = reader.shown.filter(({ sender_id }) => sender_id === sender.member.user.id);
      expect(received.map(({ body }) => body)).toEqual(bodiesOf(devices.indexOf(sender)));
    }
  }
  for (const { heard, counts } of devices) {
    const live = heard('message:new').map(({ id }) => id);
    expect(new Set(live).size).toBe(live.length);
    expect(counts.resent).toBeGreaterThan(0);
    expect(counts.caughtUp).toBeGreaterThan(0);
  }
}, 180_000);
