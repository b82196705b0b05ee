import { readFile } from 'node:fs/promises';
import { expect, test } from '../browser';
import { card, expectCards } from '../browser/discover';
import { button, checkbox, group } from '../browser/locators';
import { createReviewer } from '../browser/posts';

/** Publishes concerts of one band by venue name. 3 April 2099 is a Friday. */
async function publishConcerts(people, concertsByVenue) {
  const band = await people.member({ display_name: 'Marea' });
  const { publish } = await createReviewer(people);
  const posts = await Promise.all(
    Object.entries(concertsByVenue).map(([venue_name, concert]) =>
      publish(band, 'concert', { concert: { venue_name, ...concert } }),
    ),
  );
  return { band, posts };
}

const expectVenues = (page, venueNames) =>
  expectCards(
    page,
    venueNames.map((name) => `Marea • ${name}`),
  );

test("concerts are grouped by the venue's day and show the venue's time", async ({
  people,
  open,
}) => {
  await publishConcerts(people, {
    Aguere: { city: 'Santa Cruz de Tenerife', starts_at: '2099-04-03T21:00' },
    Siroco: { starts_at: '2099-04-03T23:30' },
    Clamores: { starts_at: '2099-04-04T20:00' },
  });
  const page = await open('/discover', { as: await people.member(), timezoneId: 'Asia/Tokyo' });
  await page.getByRole('button', { name: /^Concerts •/ }).click();

  await expect(card(page, 'Marea • Aguere')).toContainText('21:00');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Friday 3 April 2099',
    'Saturday 4 April 2099',
  ]);
});

test('Tonight and This weekend include the hours after midnight', async ({ people, open }) => {
  await publishConcerts(people, {
    Wednesday: { starts_at: '2099-04-01T21:00' },
    'Wednesday late': { starts_at: '2099-04-02T01:00' },
    Thursday: { starts_at: '2099-04-02T21:00' },
    Friday: { starts_at: '2099-04-03T21:00' },
    'Sunday late': { starts_at: '2099-04-06T00:30' },
    Monday: { starts_at: '2099-04-06T21:00' },
  });
  const page = await open('/concerts', { as: await people.member() });
  await page.clock.setSystemTime('2099-04-01T10:00:00Z');
  await page.reload();

  await checkbox(page, 'Tonight').click();
  await expectVenues(page, ['Wednesday', 'Wednesday late']);
  await checkbox(page, 'This weekend').click();
  await expectVenues(page, ['Friday', 'Sunday late']);
});

test('Add to calendar downloads the start in UTC', async ({ people, open }) => {
  const { posts } = await publishConcerts(people, {
    Aguere: { city: 'Santa Cruz de Tenerife', starts_at: '2099-04-03T21:00' },
  });
  const page = await open(`/post/${posts[0].id}`, { as: await people.member() });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);

  expect(download.suggestedFilename()).toBe('concert.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20990403T200000Z');
});

test('Tickets opens the ticket link', async ({ people, open }) => {
  const ticket_url = 'https://example.org/tickets';
  const { posts } = await publishConcerts(people, { Siroco: { ticket_url } });
  const page = await open(`/post/${posts[0].id}`, { as: await people.member() });
  await page.context().route(ticket_url, (route) => route.fulfill({ body: 'Box office' }));

  const [ticketPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Tickets' }).click(),
  ]);

  await expect(ticketPage).toHaveURL(ticket_url);
});

test('a cancelled concert stays listed as cancelled, until that is undone', async ({
  people,
  open,
}) => {
  const { band } = await publishConcerts(people, { Siroco: {} });
  const page = await open('/concerts', { as: band });
  const concert = card(page, 'Marea • Siroco');

  await concert.click();
  await button(page, 'Cancel concert').click();
  await button(page.getByRole('dialog'), 'Cancel concert').click();
  await expect(button(page, 'Undo cancellation')).toBeVisible();
  await expect(button(page, 'Add to calendar')).toBeHidden();
  await button(page, 'Back').click();
  await expect(concert).toContainText('Cancelled');

  await concert.click();
  await button(page, 'Undo cancellation').click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
});

test("only a venue's owner can remove a concert from its profile", async ({ people, open }) => {
  const venue = await people.member({ type: 'venue', display_name: 'Siroco' });
  const { band } = await publishConcerts(people, {
    Siroco: { venue_profile_id: venue.profile.id },
  });
  const bandPage = await open(`/profile/${venue.profile.id}`, { as: band });
  await expectCards(group(bandPage, 'Upcoming concerts'), ['Marea']);
  await expect(button(bandPage, 'Remove from my venue')).toBeHidden();

  const page = await open(`/profile/${venue.profile.id}`, { as: venue });
  await button(page, 'Remove from my venue').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(group(page, 'Upcoming concerts')).toBeHidden();

  await page.goto('/app/concerts');
  await expectVenues(page, ['Siroco']);
});
