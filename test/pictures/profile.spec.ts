import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';

const ofType = ({ profiles }, type) => profiles.find((profile) => profile.type === type);

async function openProfile(open, profile, as) {
  const page = await open(`/profile/${profile.id}`, { as });
  await expect(page.getByRole('heading', { name: profile.display_name })).toBeVisible();
  return page;
}

const scrollTo = (page, name) =>
  page.getByRole('group', { name, exact: true }).evaluate((section) => {
    section.style.scrollMarginTop = '64px';
    section.scrollIntoView();
  });

test('profile of a place', async ({ people, open, picture, t }) => {
  const place = ofType(await people.signIn(TEST_LOGINS.owner), 'rehearsal_space');
  const page = await openProfile(open, place, await people.signIn(TEST_LOGINS.member));
  await picture(page, 'profile-place');
  await scrollTo(page, t('viewer.title'));
  await picture(page, 'profile-rooms');
  await scrollTo(page, t('profile.hours'));
  await picture(page, 'profile-hours-and-map');
  await scrollTo(page, t('ratings.title'));
  await picture(page, 'profile-ratings');

  await page
    .getByRole('group', { name: t('viewer.title') })
    .getByRole('button')
    .first()
    .click();
  await picture(page, 'picture-viewer');
});

test('profile ratings', async ({ people, open, picture, t }) => {
  const venue = ofType(await people.signIn(TEST_LOGINS.owner), 'venue');
  const page = await openProfile(open, venue, await people.signIn(TEST_LOGINS.member));
  await picture(page, 'profile-venue');

  await page.goto(`/app/profile/${venue.id}/ratings`);
  const rate = page.getByRole('button', {
    name: new RegExp(`^(${t('ratings.rate')}|${t('ratings.edit')})$`),
  });
  await expect(rate).toBeVisible();
  await picture(page, 'ratings');
  await rate.click();
  await page.getByRole('radio').nth(3).click();
  await picture(page, 'rate');
});

test('profile of one’s own', async ({ people, open, picture, t }) => {
  const page = await open('/', { as: await people.signIn(TEST_LOGINS.member) });
  await page.getByRole('tab', { name: t('tabs.you') }).click();
  await picture(page, 'you');

  await page.getByRole('button', { name: t('profile.view') }).click();
  await expect(page.getByRole('button', { name: t('profile.edit') })).toBeVisible();
  await picture(page, 'profile-own');

  await page.getByRole('button', { name: t('profile.counts.followers', { count: 2 }) }).click();
  await expect(page.getByRole('heading', { name: t('profile.followers') })).toBeVisible();
  await picture(page, 'followers');
});

test('profile with only a long name', async ({ people, open, picture, t }) => {
  const display_name = 'Agrupación Musical Los Incombustibles de Villanueva del Rey';
  const as = await people.member({ type: 'charanga', display_name }, { type: 'fan' });
  const page = await openProfile(open, as.profile, as);
  await picture(page, 'profile-bare');

  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByRole('button', { name: t('profile.remove') }).click();
  await picture(page, 'profile-remove');
});
