import { MINUTES_A_DAY, type PostKind } from '@tarima/contract';
import { nth, Random } from '../../../scripts/lib/random';
import { isLead } from '../cast/leads';
import type { Member } from '../load/loader';
import { draftLessons, draftOffers } from './adverts';
import { draftConcerts } from './concerts';
import type { Draft } from './draft';
import { draftListening } from './listening';
import { draftListings } from './listings';
import { draftUpdates } from './updates';

export interface DatedDraft extends Draft {
  /** In minutes. */
  readonly age: number;
}

/** The newest posts are one of each kind from Madrid, so that the top of a feed shows them all. */
const FRONT_PAGE: PostKind[] = [
  'photo',
  'concert',
  'audio',
  'marketplace',
  'text',
  'video',
  'offer',
  'playlist',
  'lesson',
  'link',
];

const OLDEST = 28 * MINUTES_A_DAY;

/** Every post that is to be approved, newest first. */
export function draftTimeline(members: Member[]): DatedDraft[] {
  const drafters = [
    draftUpdates,
    draftListening,
    draftConcerts,
    draftListings,
    draftLessons,
    draftOffers,
  ];
  const drafts = drafters.flatMap((draft) => draft(members));
  const local = drafts.filter(({ author }) => author.city === 'Madrid' && !isLead(author));
  const newest = FRONT_PAGE.map((kind) =>
    nth(
      local.filter(({ input }) => input.kind === kind),
      0,
    ),
  );
  const ordered = new Set([...newest, ...new Random('timeline').some(drafts)]);
  return [...ordered].map((draft, index) => ({
    ...draft,
    age: 25 + index * 20 + Math.round(OLDEST * (index / drafts.length) ** 2),
  }));
}
