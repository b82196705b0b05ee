import { expect, test } from '../browser';
import { addPhoto, listOwnPosts, submitPost } from '../browser/composer';
import { card, expectCards } from '../browser/discover';
import { button, group, radio, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { leaveSheetBy } from '../browser/profile-form';

/** Submits the Composer, and returns the author's new post. */
async function sendForReview(page, author) {
  await submitPost(page);
  return (await listOwnPosts(author))[0];
}

async function filterByCity(page, name) {
  await button(page.getByRole('dialog', { name: 'Filters' }), 'City').click();
  const townSheet = page.getByRole('dialog', { name: 'City' });
  await townSheet.getByRole('searchbox').fill(name);
  await townSheet
    .getByRole('button', { name: new RegExp(`^${name} .* ES$`) })
    .first()
    .click();
  await expect(townSheet).toBeHidden();
}

test('a used guitar is listed, approved, found by filters and marked sold', async ({
  people,
  open,
}) => {
  const { admin, publish } = await createReviewer(people);
  await publish(await people.member(), 'marketplace', { listing: { title: 'Madrid Strat' } });
  const sellerPage = await open('/marketplace', { as: await people.member({ city: 'Bilbao' }) });
  await button(sellerPage, 'List an item').click();
  await addPhoto(sellerPage);
  await textbox(sellerPage, 'Title').fill('Alhambra 4P');
  await textbox(sellerPage, 'Price').fill('320,50');
  await radio(sellerPage, 'Used').click();
  await submitPost(sellerPage);

  const buyerPage = await open('/marketplace', { as: await people.member() });
  await expectCards(buyerPage, ['Madrid Strat']);
  const adminPage = await open('/admin/queue', { as: admin });
  await button(adminPage, 'Approve').click();
  await expect(button(sellerPage, 'Notifications, 1 unread')).toBeVisible();

  await button(buyerPage, 'Filters').click();
  await radio(buyerPage, 'Used').click();
  await filterByCity(buyerPage, 'Bilbao');
  await button(buyerPage, 'Show results').click();
  await expectCards(buyerPage, ['Alhambra 4P']);
  await expect(card(buyerPage, 'Alhambra 4P')).toContainText('€320.50');

  await sellerPage.goto('/app/marketplace');
  await expectCards(sellerPage, ['Alhambra 4P', 'Madrid Strat']);
  await button(sellerPage, 'My listings').click();
  await radio(card(sellerPage, 'Alhambra 4P'), 'Sold').click();
  await button(sellerPage, 'Back').click();
  await expectCards(sellerPage, ['Madrid Strat']);
});

test('a lesson is advertised, approved and found by subject and city', async ({ people, open }) => {
  const { approve, publish } = await createReviewer(people);
  const teacher = await people.member({ type: 'teacher', display_name: 'Inés', city: 'Bilbao' });
  await publish(teacher, 'lesson', { lesson: { subject: 'guitar', city: 'Bilbao' } });
  await publish(teacher, 'lesson', { lesson: { subject: 'cello', city: 'Madrid' } });
  const teacherPage = await open('/lessons', { as: teacher });
  await button(teacherPage, 'Advertise').click();
  await textbox(teacherPage, 'Price per hour (optional)').fill('25');
  await button(teacherPage, 'Subject').click();
  await radio(teacherPage, 'Cello').click();
  await approve(await sendForReview(teacherPage, teacher));

  const page = await open('/', { as: await people.member() });
  await button(page, 'Lessons').click();
  await button(page, 'Filters').click();
  await filterByCity(page, 'Bilbao');
  await button(page.getByRole('dialog', { name: 'Filters' }), 'Subject').click();
  await radio(page, 'Cello').click();
  await button(page, 'Show results').click();

  await expectCards(page, ['Cello • Inés']);
  await expect(card(page, 'Cello • Inés')).toContainText('€25/h');
});

test("a concert at a venue is found by city and date, and on the venue's profile", async ({
  people,
  open,
}) => {
  const city = 'Santa Cruz de Tenerife';
  const { approve, publish } = await createReviewer(people);
  await people.member({
    type: 'venue',
    display_name: 'Aguere',
    address: 'Calle Herradores 47',
    city,
  });
  const band = await people.member({ display_name: 'Marea', city: 'Madrid' });
  await publish(band, 'concert', { concert: { city: 'Madrid', starts_at: '2099-04-03T21:00' } });
  await publish(band, 'concert', { concert: { city, starts_at: '2099-04-04T21:00' } });

  const bandPage = await open('/concerts', { as: band });
  await button(bandPage, 'Announce').click();
  await addPhoto(bandPage, 'Add the poster');
  await bandPage.getByLabel('Date', { exact: true }).fill('2099-04-03');
  await bandPage.getByLabel('Time', { exact: true }).fill('21:00');
  await button(bandPage, 'Venue on Tarima (optional)').click();
  await leaveSheetBy(bandPage, /^Aguere/);
  await expect(textbox(bandPage, 'Address')).toHaveValue('Calle Herradores 47');
  const post = await sendForReview(bandPage, band);
  expect(post.concert.starts_at).toBe('2099-04-03T20:00:00.000Z');
  await approve(post);

  const page = await open('/', { as: await people.member() });
  await button(page, 'Concerts').click();
  await button(page, 'Filters').click();
  await page.getByLabel('From', { exact: true }).fill('2099-04-03');
  await page.getByLabel('Until', { exact: true }).fill('2099-04-03');
  await filterByCity(page, city);
  await button(page, 'Show results').click();
  await expectCards(page, ['Marea • Aguere']);

  await card(page, 'Marea • Aguere').click();
  await button(page, 'Venue profile').click();
  await expect(card(group(page, 'Upcoming concerts'), 'Marea')).toContainText('21:00');
});

test('a new listing starts from a sold one, and is available', async ({ people, open }) => {
  const [seller, { publish }] = await Promise.all([people.member(), createReviewer(people)]);
  const original = await publish(seller, 'marketplace');
  await seller.setListingState({ params: original, body: { state: 'sold' } });
  const page = await open('/my-listings?state=sold', { as: seller });

  await button(page, 'List a similar item').click();
  const copy = await sendForReview(page, seller);

  expect(copy.id).not.toBe(original.id);
  expect(copy.listing).toEqual({ ...original.listing, state: 'available' });
});

test('another date of a concert keeps its venue and time', async ({ people, open }) => {
  const [band, { publish }] = await Promise.all([people.member(), createReviewer(people)]);
  const original = await publish(band, 'concert');
  const page = await open(`/post/${original.id}`, { as: band });

  await button(page, 'Add another date').click();
  await page.getByLabel('Date', { exact: true }).fill('2099-05-01');
  const copy = await sendForReview(page, band);

  expect(copy.concert).toMatchObject({
    venue_name: original.concert.venue_name,
    local_starts_at: '2099-05-01T21:00',
  });
});
