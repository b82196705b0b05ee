import { expect, test } from '../browser';
import { card, expectCards } from '../browser/discover';
import { button, group, radio } from '../browser/locators';
import { createReviewer } from '../browser/posts';

async function publishLessons(people) {
  const teacher = await people.member({ type: 'teacher', display_name: 'Inés', city: 'Madrid' });
  const { publish } = await createReviewer(people);
  for (const lesson of [
    { subject: 'guitar', mode: 'in_person', price_per_hour: '22.50' },
    { subject: 'flamenco_guitar', mode: 'both', city: 'Sevilla' },
    { subject: 'music_theory', mode: 'online', city: undefined },
  ]) {
    await publish(teacher, 'lesson', { lesson });
  }
  return teacher;
}

test('a subject tile also finds its narrower subjects', async ({ people, open }) => {
  await publishLessons(people);
  const page = await open('/discover', { as: await people.member() });

  await page.getByRole('button', { name: /^Lessons •/ }).click();
  await button(group(page, 'Popular subjects'), 'Guitar').click();

  await expectCards(page, ['Flamenco guitar • Inés', 'Guitar • Inés']);
});

test('the online filter includes lessons that are given both ways', async ({ people, open }) => {
  await publishLessons(people);
  const page = await open('/lessons', { as: await people.member() });

  await button(page, 'Format').click();
  await radio(page, 'Online').click();
  await button(page, 'Show results').click();

  await expectCards(page, ['Music theory • Inés', 'Flamenco guitar • Inés']);
});

test("an advert shows its price and the teacher's rating", async ({ people, open }) => {
  const [teacher, pupil] = await Promise.all([publishLessons(people), people.member()]);
  await pupil.rateProfile({ params: teacher.profile, body: { stars: 5 } });
  const page = await open('/lessons', { as: pupil });

  await expect(card(page, 'Guitar • Inés')).toContainText(/5\.0 \(1\).*€22\.50\/h/);
  await expect(card(page, 'Music theory • Inés')).toContainText('Price on request');
});

test('a profile shows its adverts, and the offers that have not expired', async ({
  people,
  open,
  server,
}) => {
  const teacher = await publishLessons(people);
  const { publish } = await createReviewer(people);
  await publish(teacher, 'offer', { offer: { title: 'First lesson free' } });
  const expired = await publish(teacher, 'offer', { offer: { title: 'Summer course' } });
  await server.sql('UPDATE offers SET expires_at = now() WHERE post_id = $1', [expired.id]);
  const page = await open(`/profile/${teacher.profile.id}`, { as: await people.member() });

  await expect(group(page, 'Lesson adverts').getByRole('button')).toHaveCount(3);
  await expect(group(page, 'Offers').getByRole('button')).toHaveText([/First lesson free/]);
});

for (const [kind, buttonName] of [
  ['lesson', 'Message teacher'],
  ['offer', 'Message'],
]) {
  test(`the ${kind} detail opens a chat with its author`, async ({ people, open }) => {
    const { publish } = await createReviewer(people);
    const post = await publish(await people.member({ type: 'teacher' }), kind);
    const page = await open(`/post/${post.id}`, { as: await people.member() });

    await button(page, buttonName).click();

    await expect(page).toHaveURL(/\/chat\//);
  });
}
