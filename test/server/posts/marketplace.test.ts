import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  DEALS,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_SORTS,
  RENT_PERIODS,
} from '@tarima/contract';
import { upload } from '../../support/media';
import { pendingPost, reviewer } from '../../support/posts';
import { allIds, at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { approve, publish } = await reviewer(server);
const seller = await server.member();
const buyer = await server.member({ city: 'Madrid' });

const send = (listing, changes) => pendingPost(seller, 'marketplace', { listing, ...changes });
const sell = async (listing, changes) => approve(await send(listing, changes));
const find = (query) => idsOf(buyer.listMarketplace({ query }));

describe('the rules of a listing', () => {
  test('a price runs from a cent to a million', async () => {
    expect(await problems(send({ price: '0' }))).toEqual({ 'listing.price': 'too_small' });
    expect((await send({ price: '0.01' })).listing.price).toBe('0.01');
    expect((await send({ price: '1000000' })).listing.price).toBe('1000000.00');
    expect(await problems(send({ price: '1000000.01' }))).toEqual({ 'listing.price': 'too_big' });
  });

  test.each(['-1', '0.001', '1,50'])('the price %s is not an amount', async (price) => {
    expect(await problems(send({ price }))).toEqual({ 'listing.price': 'bad_amount' });
  });

  test('a title has from 3 to 80 characters', async () => {
    const sendTitle = (length) => send({ title: '🎸'.repeat(length) });
    expect(await problems(sendTitle(2))).toEqual({ 'listing.title': 'too_short' });
    expect((await sendTitle(3)).status).toBe('pending');
    expect((await sendTitle(80)).status).toBe('pending');
    expect(await problems(sendTitle(81))).toEqual({ 'listing.title': 'too_long' });
  });

  test.each(['deal', 'category', 'title', 'condition', 'price', 'currency', 'city'])(
    '%s is required',
    async (field) => {
      const expected = { [`listing.${field}`]: 'required' };
      expect(await problems(send({ [field]: undefined }))).toEqual(expected);
    },
  );

  test.each([
    [{ listing: { price: '0' } }, { 'listing.price': 'too_small' }],
    [{ listing: { price: '1000000.01' } }, { 'listing.price': 'too_big' }],
    [{ listing: { deal: 'rent' } }, { 'listing.rent_period': 'required' }],
    [{ media_ids: [] }, { media_ids: 'too_few' }],
  ])('the edit %j is rejected by the same rules', async (changes, expected) => {
    expect(await problems(seller.updatePost(at(await send(), changes)))).toEqual(expected);
  });

  test('it has from one to eight pictures', async () => {
    const withPictures = async (length) => {
      const files = await Promise.all(Array.from({ length }, () => upload(seller)));
      return send({}, { media_ids: files.map(({ id }) => id) });
    };
    expect(await problems(withPictures(0))).toEqual({ media_ids: 'too_few' });
    expect((await withPictures(1)).media).toHaveLength(1);
    expect((await withPictures(8)).media).toHaveLength(8);
    expect(await problems(withPictures(9))).toEqual({ media_ids: 'too_many' });
  });

  test('a rent needs a period, and loses it on becoming a sale', async () => {
    expect(await problems(send({ deal: 'rent' }))).toEqual({ 'listing.rent_period': 'required' });
    const rent = await send({ deal: 'rent', rent_period: 'week' });
    expect(rent.listing.rent_period).toBe('week');
    const sale = await seller.updatePost(at(rent, { listing: { deal: 'sale' } }));
    expect(sale.listing.rent_period).toBeNull();
  });

  test.each([
    ['shop', 'shop'],
    ['luthier', 'luthier'],
    ['studio', 'private'],
  ])('a %s sells as %s by default', async (type, seller_kind) => {
    const post = await pendingPost(await server.member({ type }), 'marketplace');
    expect(post.listing).toMatchObject({ seller_kind, state: 'available' });
  });
});

test('reserving and selling need no review, and a sold item leaves the list and the stock', async () => {
  const shop = await server.member({ type: 'shop' });
  const other = await publish(shop, 'marketplace');
  const post = await publish(shop, 'marketplace', { listing: { city: 'Teruel' } });
  const stock = (query) =>
    idsOf(
      shop.listProfilePosts({
        ...at(shop.profile),
        query: { kind: 'marketplace', current: true, ...query },
      }),
    );

  expect(await shop.updatePost(at(post, { listing: { state: 'reserved' } }))).toMatchObject({
    status: 'approved',
    listing: { state: 'reserved' },
  });
  expect(await find({ city: 'Teruel' })).toEqual([post.id]);
  expect(await stock({ except: other.id })).toEqual([post.id]);

  expect(await shop.setListingState(at(post, { state: 'sold' }))).toMatchObject({ revision: 1 });
  expect(await find({ city: 'Teruel' })).toEqual([]);
  expect(await stock()).toEqual([other.id]);
  expect(await idsOf(shop.listMyListings())).toEqual([post.id, other.id]);
  expect(await idsOf(shop.listMyListings({ query: { state: 'sold' } }))).toEqual([post.id]);
  await expect(buyer.setListingState(at(post, { state: 'available' }))).rejects.toMatchObject({
    status: 403,
  });
  expect((await shop.updatePost(at(post, { body: 'Gone' }))).listing.state).toBe('sold');
});

test('text finds titles and descriptions as people type them', async () => {
  const city = 'Soria';
  const { id } = await sell({ title: 'Guitarra acústica Höfner', city }, { body: 'Con estuche' });
  await sell({ title: 'Pedal de bombo', city });
  for (const q of ['ACUSTICA', 'guitara', 'acoustic guitars', 'hofn', 'estuches']) {
    expect([q, await find({ q, city })]).toEqual([q, [id]]);
  }
  for (const q of ['%', '_', 'a & !b:* z', '🎺', ':min'])
    expect(await find({ q, city })).toEqual([]);
});

test('an edit moves a listing to its new words and town', async () => {
  const post = await sell({ title: 'Marshall', city: 'Huesca' });
  await approve(
    await seller.updatePost(at(post, { listing: { title: 'Orange', city: 'Seville' } })),
  );
  expect(await find({ q: 'marshall' })).toEqual([]);
  expect(await find({ q: 'orange', city: ' SEVILLA ' })).toEqual([post.id]);
});

test('any mix of filters and order, read in pages, equals filtering every listing', async () => {
  const oneOf = (values) => fc.constantFrom(...values);
  const price = oneOf(['0.01', '9.99', '10.00', '100.00', '1250.50']);
  const facets = {
    deal: oneOf(DEALS),
    rent_period: oneOf(RENT_PERIODS),
    condition: oneOf(LISTING_CONDITIONS),
    category: oneOf(LISTING_CATEGORIES),
    currency: oneOf(['EUR', 'GBP']),
    city: oneOf(['Lugo', 'Aldea Perdida']),
  };
  const listings = fc.sample(fc.record({ ...facets, price }), { seed: 5, numRuns: 40 });
  await Promise.all(listings.map((listing) => sell(listing)));
  const { items: everything } = await buyer.listMarketplace({ query: { limit: 50 } });
  expect(everything.length).toBeGreaterThanOrEqual(40);

  function expected({ price_min, price_max, sort = 'newest', ...exact }) {
    if (price_min || price_max || sort !== 'newest') exact.currency ??= 'EUR';
    const placeOf = (post) =>
      sort === 'newest' ? Date.parse(post.published_at) : post.listing.price;
    const ids = everything
      .filter(({ listing }) =>
        Object.entries(exact).every(([key, value]) => listing[key] === value),
      )
      .filter(
        ({ listing }) =>
          +listing.price >= (price_min ?? 0) && +listing.price <= (price_max ?? Infinity),
      )
      .toSorted((a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id);
    return sort === 'price_asc' ? ids : ids.toReversed();
  }

  const filters = { ...facets, price_min: price, price_max: price, sort: oneOf(LISTING_SORTS) };
  await fc.assert(
    fc.asyncProperty(
      fc.record(filters),
      fc.subarray(Object.keys(filters), { maxLength: 4 }),
      async (values, keys) => {
        const query = Object.fromEntries(keys.map((key) => [key, values[key]]));
        expect(await allIds(buyer.listMarketplace, { query }, 4)).toEqual(expected(query));
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});
