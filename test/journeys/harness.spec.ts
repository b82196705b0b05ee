import { expect, test } from '../browser';

test.describe('the harness', () => {
  test('opens the app signed in, in the language and theme asked for', async ({ people, open }) => {
    const as = await people.member();
    const page = await open('/settings', { as, language: 'es', theme: 'light' });
    await expect(page.getByRole('button', { name: /Tema.*Claro/ })).toBeVisible();
  });

  test('begins each journey with no accounts, and with the towns', async ({ server }) => {
    expect(await server.sql('SELECT FROM users')).toHaveLength(0);
    expect(await server.sql('SELECT FROM towns LIMIT 1')).toHaveLength(1);
  });

  test('fails a journey whose page has errors (so ✘ is right here)', async ({ page, faults }) => {
    await page.setContent('<script>console.error("Logged"); throw new Error("Thrown")</script>');
    await expect.poll(faults.unexpected).toHaveLength(2);
    test.fail();
  });

  test('lets a refusal pass only once it is declared', async ({ page, faults, allow }) => {
    await page.goto('/app/email');
    await page.evaluate(() => fetch('/me'));
    allow.refusal(404, '/me');
    allow.refusal(401, '/feed');
    await expect.poll(faults.unexpected).toHaveLength(1);
    allow.refusal(401, '/me');
  });
});
