import {
  currencyOfCountry,
  id,
  toCents,
  type MarketplaceQuery,
  type Page,
  type Post,
} from '@tarima/contract';
import { z } from 'zod';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { cityAsked } from '../posts/home';
import { newestFirst, pagePosts, type PostOrder } from '../posts/page-posts';
import { matchText } from '../search/match-text';
import { listingCorpus, ON_SALE } from './corpus';
import { ListingRow } from './listing.entity';

const pricePosition = z.tuple([z.int32(), id]);

const ORDERS: Record<MarketplaceQuery['sort'], PostOrder> = {
  newest: newestFirst('published_at'),
  price_asc: { by: 'price_cents', direction: 'ASC', position: pricePosition },
  price_desc: { by: 'price_cents', direction: 'DESC', position: pricePosition },
};

function getComparedCurrency(
  { home }: Caller,
  { currency, price_min, price_max, sort }: MarketplaceQuery,
): string | undefined {
  const comparesPrices = Boolean(price_min ?? price_max) || sort !== 'newest';
  if (currency || !comparesPrices) return currency;
  return home?.currency ?? currencyOfCountry(null);
}

export async function searchListings(
  context: Context,
  viewer: Caller,
  query: MarketplaceQuery,
): Promise<Page<Post> & { corrected: string | null }> {
  const { q = '', deal, rent_period, condition, category, price_min, price_max, sort } = query;
  const [text, city_key] = await Promise.all([
    matchText(context.pool, listingCorpus, q),
    cityAsked(context, viewer, query),
  ]);
  const currency = getComparedCurrency(viewer, query);

  const candidates = context.db.createQueryBuilder(ListingRow, 'listing').where(ON_SALE);
  for (const [column, value] of Object.entries({ deal, condition, category, city_key, currency })) {
    if (value !== undefined) candidates.andWhere({ [column]: value });
  }
  // Naming the deal lets PostgreSQL answer `deal=sale` with a period without reading a row.
  if (rent_period) candidates.andWhere(`deal = 'rent'`).andWhere({ rent_period });
  if (price_min) candidates.andWhere('price_cents >= :min', { min: toCents(price_min) });
  if (price_max) candidates.andWhere('price_cents <= :max', { max: toCents(price_max) });

  // One plan serves all values unless two indexes compete for the query.
  const plannedEachTime = text
    ? Boolean(city_key ?? currency)
    : Boolean(currency) && sort === 'newest';
  const page = await pagePosts(
    context,
    viewer,
    { candidates, idColumn: 'post_id', order: ORDERS[sort], text, plannedEachTime },
    query,
  );
  return { ...page, corrected: text?.corrected ?? null };
}
