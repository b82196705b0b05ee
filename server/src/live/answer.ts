import { check, SOCKET_LIMITS, type RateName } from '@tarima/contract';
import type { z } from 'zod';
import type { Context } from '../context';
import { Refusal, valid } from '../refusal';
import { toRefusal } from '../to-refusal';
import type { LiveSocket } from './live';

/** Makes a listener that checks the event's input and rate, then acknowledges what `work` gives. */
type Answer = <Schema extends z.ZodType>(
  schema: Schema,
  rate: RateName,
  work: (input: z.output<Schema>) => Promise<object>,
) => (...args: unknown[]) => Promise<void>;

/** Answers one socket's events one at a time, so that they take effect in the order sent. */
export function answerInOrder({ limits, log }: Context, socket: LiveSocket): Answer {
  let previous: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function inTurn(task: () => Promise<object>): Promise<object> {
    if (waiting >= SOCKET_LIMITS.unanswered) throw new Refusal('too_fast');
    waiting += 1;
    const result = previous.then(task).finally(() => (waiting -= 1));
    previous = Promise.allSettled([result]);
    return result;
  }

  return (schema, rate, work) =>
    async (...args) => {
      let answer: object;
      try {
        const input = valid(check(schema, args[0]));
        answer = await inTurn(async () => {
          await limits.spend(rate, socket.data.user_id);
          return work(input);
        });
      } catch (error) {
        answer = { error: toRefusal(error, log).toJSON() };
      }
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') acknowledge(answer);
    };
}
