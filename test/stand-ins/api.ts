import { routes } from '@tarima/contract';
import { ApiError } from '@/services/api-error';
import { aPage } from './records';

/** A list that nobody filled is empty, and any other record is missing. */
function answerWithNothing({ output }) {
  if (!output) return undefined;
  if (output.safeParse(aPage()).success) return aPage();
  throw new ApiError('not_found');
}

/**
 * The API over an in-memory store. A test adds the `answers` that its screen needs; the rules are
 * tested on the real server. Every answer is held to the contract.
 */
export function standInApi(store, answers = {}) {
  const handlers = {
    getAbout: () => ({ support_email: 'help@example.org', social_providers: [], map_tiles: null }),
    getMe: () => ({ user: store.user, profiles: store.profiles }),
    getInbox: () => ({ unread_count: 0, last_message_at: null }),
    countUnreadNotifications: () => ({ unread_count: 0 }),
    ...answers,
  };
  const callOf = (name, route) =>
    jest.fn(async (input) => {
      const answer = handlers[name] ? await handlers[name](input) : answerWithNothing(route);
      return route.produces ? answer : route.output?.parse(answer);
    });
  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, callOf(name, route)]),
  );
}
