import { sellerKindOf, toCents, type listingInput } from '@tarima/contract';
import type { z } from 'zod';
import { cityMeant } from '../posts/home';
import type { Writing } from '../posts/writing';
import { learnWords, wordVector } from '../search/index-words';
import type { TownRow } from '../towns/town.entity';
import { listingCorpus } from './corpus';
import { ListingRow } from './listing.entity';

export async function saveListing(
  { tx, post, home }: Writing,
  { price, ...listing }: z.output<typeof listingInput>,
  description: string,
): Promise<TownRow | null> {
  const { town, ...city } = await cityMeant(tx, home, listing, 'listing.town_id');
  const row = {
    ...listing,
    ...city,
    post_id: post.id,
    town_id: town?.id ?? null,
    price_cents: toCents(price),
    rent_period: listing.deal === 'rent' ? listing.rent_period : null,
    seller_kind: listing.seller_kind ?? sellerKindOf(home.type),
    words: wordVector([listing.title, description]),
  };
  await tx.upsert(ListingRow, row, ['post_id']);
  await learnWords(tx, listingCorpus, row.words);
  return town;
}
