import { MAX_SAVED_PLACES, type Page, type PageQuery } from '@tarima/contract';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { selectPrepared } from '../database/prepared';
import { transaction } from '../database/transaction';
import { cardJson, type CardColumns } from '../profiles/cards';
import { ProfileRow } from '../profiles/profile.entity';
import { found, Refusal } from '../refusal';
import { SavedPlaceRow } from './saved-place.entity';

type Saved = Pick<SavedPlaceRow, 'user_id' | 'profile_id'>;

function shortlistOf(db: EntityManager, userId: string): SelectQueryBuilder<SavedPlaceRow> {
  return db
    .createQueryBuilder(SavedPlaceRow, 'saved')
    .where('saved.user_id = :userId', { userId })
    .andWhere('(SELECT NOT hidden FROM profiles WHERE profiles.id = saved.profile_id)');
}

export async function listSavedPlaceIds({ db, pool }: Context, userId: string): Promise<string[]> {
  const saved = await selectPrepared<{ profile_id: string }>(
    pool,
    shortlistOf(db, userId).select('profile_id'),
  );
  return saved.map(({ profile_id }) => profile_id);
}

export async function pageSavedPlaces(
  { db, pool }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<CardColumns>> {
  const { items, next_cursor } = await pageByTime(pool, shortlistOf(db, userId), page, {
    tie: 'profile_id',
  });
  const cardsInOrder = db
    .createQueryBuilder(ProfileRow, 'profile')
    .select(cardJson('profile'), 'card')
    .where('profile.id = ANY(:ids)', { ids: items.map(({ profile_id }) => profile_id) })
    .orderBy('array_position(:ids, profile.id)');
  const cards = await selectPrepared<{ card: CardColumns }>(pool, cardsInOrder);
  return { items: cards.map(({ card }) => card), next_cursor };
}

export function savePlace(db: EntityManager, saved: Saved): Promise<void> {
  return transaction(db, async (tx) => {
    // A member's saves take turns, so that two at once cannot both take the last space.
    await tx.findOne(UserRow, {
      where: { id: saved.user_id },
      lock: { mode: 'for_no_key_update' },
    });
    found(await tx.findOneBy(ProfileRow, { id: saved.profile_id, hidden: false }));
    await tx.createQueryBuilder().insert().into(SavedPlaceRow).values(saved).orIgnore().execute();
    if ((await shortlistOf(tx, saved.user_id).getCount()) > MAX_SAVED_PLACES)
      throw new Refusal('shortlist_full');
  });
}

export async function unsavePlace(db: EntityManager, saved: Saved): Promise<void> {
  await db.delete(SavedPlaceRow, saved);
}
