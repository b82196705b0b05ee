import { expect, test } from '../browser';
import { card, expectCards } from '../browser/discover';
import { button, group, radio, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';

/** Publishes listings by title, one after another, so that the last one is the newest. */
async function publishListings(people, seller, listingsByTitle) {
  const { publish } = await createReviewer(people);
  const posts = [];
  for (const [title, listing] of Object.entries(listingsByTitle)) {
    posts.push(await publish(seller, 'marketplace', { listing: { title, ...listing } }));
  }
  return posts;
}

async function chooseSort(page, name) {
  await page.getByRole('button', { name: /^(Newest|Lowest price|Highest price)$/ }).click();
  await radio(page, name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('each filter excludes the listing that differs in it', async ({ people, open }) => {
  await publishListings(people, await people.member(), {
    Telecaster: {},
    Rented: { deal: 'rent', rent_period: 'day' },
    Unopened: { condition: 'new' },
    Strap: { category: 'accessory' },
    Cheaper: { price: '599.99' },
    Dearer: { price: '650.01' },
    Distant: { city: 'Bilbao' },
  });
  const page = await open('/marketplace', { as: await people.member({ city: 'Madrid' }) });

  await button(page, 'In Madrid').click();
  await button(page, 'Filters • 1').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await radio(sheet, 'For sale').click();
  await radio(sheet, 'Used').click();
  await radio(sheet, 'Instrument').click();
  await textbox(sheet, 'Price, at least').fill('600');
  await textbox(sheet, 'Price, at most').fill('650,00');
  await button(sheet, 'Show results').click();

  await expectCards(page, ['Telecaster']);
});

test('the search text and the filters survive Back and a reload', async ({ people, open }) => {
  await publishListings(people, await people.member(), {
    'Guitarra acústica': {},
    'Guitarra nueva': { condition: 'new' },
    'Pedal de bombo': {},
  });
  const page = await open('/marketplace?condition=used', { as: await people.member() });
  await page.getByRole('searchbox').fill('guitara');
  await expectCards(page, ['Guitarra acústica']);

  await card(page, 'Guitarra acústica').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/marketplace\?/);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('guitara');
  await expect(page.getByText('Showing results for “guitarra”')).toBeVisible();
  await expectCards(page, ['Guitarra acústica']);
});

test('rentals are compared by price within one rent period', async ({ people, open }) => {
  await publishListings(people, await people.member(), {
    Cello: { deal: 'rent', rent_period: 'month', price: '40' },
    Piano: { deal: 'rent', rent_period: 'month', price: '90' },
    Mixer: { deal: 'rent', rent_period: 'day', price: '15' },
  });
  const page = await open('/marketplace?deal=rent&sort=price_asc', { as: await people.member() });

  await button(page, 'Filters • 1').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await radio(sheet, 'Per month').click();
  await button(sheet, 'Show results').click();

  await expectCards(page, ['Cello', 'Piano']);
});

test('choosing "For sale" drops the rent period', async ({ people, open }) => {
  await publishListings(people, await people.member(), { Amplifier: { price: '100' } });
  const page = await open('/marketplace?deal=rent&rent_period=day', { as: await people.member() });

  await button(page, 'Filters • 2').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await radio(sheet, 'For sale').click();
  await button(sheet, 'Show results').click();

  await expectCards(page, ['Amplifier']);
});

test('prices are sorted as numbers, within one currency', async ({ people, open }) => {
  await publishListings(people, await people.member(), {
    Amplifier: { price: '100' },
    Strings: { price: '9.50' },
    Piano: { price: '1250.50' },
    Banjo: { price: '50', currency: 'GBP' },
  });
  const page = await open('/marketplace', { as: await people.member({ city: 'Madrid' }) });
  await expectCards(page, ['Banjo', 'Piano', 'Strings', 'Amplifier']);

  await chooseSort(page, 'Lowest price');
  await expectCards(page, ['Strings', 'Amplifier', 'Piano']);
  await chooseSort(page, 'Highest price');
  await expectCards(page, ['Piano', 'Amplifier', 'Strings']);

  await expect(page.getByText('Only prices in EUR are compared')).toBeVisible();
  await button(page, 'Change').click();
  await radio(page, 'GBP').click();
  await expectCards(page, ['Banjo']);
});

test('a tile shows price, rent period, condition, seller and town', async ({ people, open }) => {
  await publishListings(people, await people.member({ type: 'shop' }), {
    Cello: { deal: 'rent', rent_period: 'week', price: '35' },
  });
  const page = await open('/marketplace', { as: await people.member() });

  await expect(card(page, 'Cello')).toContainText(/€35\/week.*Used\s• Shop.*Madrid/);
});

test('a search without results offers to clear the filters', async ({ people, open }) => {
  await publishListings(people, await people.member(), { Cello: {} });
  const page = await open('/marketplace?q=theremin&deal=rent', { as: await people.member() });

  await button(page, 'Clear filters').click();

  await expectCards(page, ['Cello']);
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test("a listing shows the seller's rating and other unsold items", async ({ people, open }) => {
  const [shop, buyer] = await Promise.all([people.member({ type: 'shop' }), people.member()]);
  const [violin, cello] = await publishListings(people, shop, {
    Violin: {},
    Cello: {},
    Viola: {},
  });
  await shop.setListingState({ params: violin, body: { state: 'sold' } });
  await buyer.rateProfile({ params: shop.profile, body: { stars: 4 } });
  const page = await open(`/post/${cello.id}`, { as: buyer });

  await expectCards(group(page, 'More from this seller'), ['Viola']);
  await page.getByRole('button', { name: '4.0 stars from 1 rating' }).click();
  await expectCards(group(page, 'For sale and rent'), ['Viola', 'Cello']);
});

test('a reserved item stays listed, marked as reserved', async ({ people, open }) => {
  const seller = await people.member();
  await publishListings(people, seller, { Cello: {} });
  const page = await open('/marketplace', { as: seller });

  await card(page, 'Cello').click();
  await radio(page, 'Reserved').click();
  await button(page, 'Back').click();

  await expect(card(page, 'Cello')).toContainText('Reserved');
});
