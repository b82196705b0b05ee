import { expect, test } from 'vitest';
import { TEXT_SCAN_LIMIT } from '../../../server/src/posts/page-posts';
import { reviewer } from '../../support/posts';
import { allIds } from '../../support/requests';
import { testServer } from '../../support/server';

const INSERT_OTHER_LISTINGS = `
  WITH post AS (
    INSERT INTO posts (profile_id, user_id, kind, status, published_at)
    SELECT $1, $2, 'marketplace', 'approved', now() FROM generate_series(1, $3)
    RETURNING id, published_at
  )
  INSERT INTO listings (post_id, published_at, price_cents, currency, deal, category, condition,
    seller_kind, title, city, city_key, words)
  SELECT id, published_at, 100, 'EUR', 'sale', 'accessory', 'used', 'private', 'Atril', '', '', 'atril'
  FROM post`;

const server = await testServer();
const { publish } = await reviewer(server);
const seller = await server.member();
const publishMatch = () => publish(seller, 'marketplace', { listing: { title: 'Oboe Marigaux' } });

const oldest = await publishMatch();
await server.db.query(INSERT_OTHER_LISTINGS, [seller.profile.id, seller.user.id, TEXT_SCAN_LIMIT]);
const newer = await publishMatch();
const newest = await publishMatch();
await server.db.query('UPDATE search_words SET uses = $1', [TEXT_SCAN_LIMIT + 1]);

test.each([1, 2, 20])(
  'common words match on both sides of the scan limit, in pages of %i',
  async (limit) => {
    const ids = await allIds(seller.listMarketplace, { query: { q: 'oboe marigaux' } }, limit);
    expect(ids).toEqual([newest.id, newer.id, oldest.id]);
  },
);
