import { isDeepStrictEqual } from 'node:util';
import { postAsInput, type Post, type PostChanges } from '@tarima/contract';
import type { Whereabouts } from '../towns/resolve-town';

const DETAILS = ['concert', 'lesson', 'listing', 'offer'] as const;
const NOWHERE = { city: undefined, town_id: undefined, lat: undefined, lng: undefined };

type Details = Whereabouts & Record<string, unknown>;

/** Null, undefined and a missing field all say "none". */
function withoutBlanks(input: object): Record<string, unknown> {
  return JSON.parse(JSON.stringify(input, (_key, value: unknown) => value ?? undefined));
}

/** A listing's state is no part of what is reviewed, and a poster is kept among the post's files. */
function changeDetails(
  current: Details = {},
  { state, poster_media_id, ...changes }: Details,
): Details {
  const isChanged = (key: string): boolean => key in changes && changes[key] !== current[key];
  const hasNewVenue = Boolean(changes.venue_profile_id) && isChanged('venue_profile_id');
  // A new city or venue must not be overruled by the old town's id, nor keep the old pin.
  const hasMoved = isChanged('city') || isChanged('town_id') || hasNewVenue;
  return { ...current, ...(hasMoved && NOWHERE), ...changes };
}

/** The post's input after the changes, still to be checked, and whether anything in it differs. */
export function applyChanges(
  post: Post,
  changes: PostChanges,
): { input: object; differs: boolean } {
  const current: PostChanges = postAsInput(post);
  const poster = changes.concert?.poster_media_id;
  const changed: Record<string, unknown> = { ...current, ...changes };
  if (poster) changed.media_ids = [poster];
  for (const part of DETAILS) {
    if (changes[part]) changed[part] = changeDetails(current[part], changes[part]);
  }

  const input = withoutBlanks(changed);
  return { input, differs: !isDeepStrictEqual(input, withoutBlanks(current)) };
}
