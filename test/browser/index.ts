import { test as base, expect } from '@playwright/test';
import { i18n, loadLanguage } from '../../locales/i18n';
import { CHROMIUM_ARGUMENTS, findChromium } from '../../scripts/lib/chromium';
import { chooseLooks, formatLookName } from '../../scripts/lib/looks';
import { deviceOptions } from './device';
import { watchFaults } from './faults';
import { inboxAt } from './inbox';
import { registerLanguage } from './language';
import { peopleOf } from './people';
import { takePicture, trackRequests } from './picture';
import { startWorld } from './world';

export { expect };

export const test = base.extend({
  world: ['empty', { scope: 'worker', option: true }],
  look: [chooseLooks({})[0], { option: true }],

  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    }),

  server: [
    async ({ world }, provide) => {
      const server = await startWorld(world);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 15 * 60_000 },
  ],

  freshWorld: [
    async ({ world, server }, provide) => {
      if (world === 'empty') await server.wipe();
      await provide();
    },
    { auto: true },
  ],

  faults: async ({ server }, provide) => {
    const faults = watchFaults(server.url);
    await provide(faults);
    expect(faults.unexpected(), 'errors in the browser').toEqual([]);
  },
  allow: ({ faults }, provide) => provide(faults.allow),

  newDevice: async ({ browser, server, look, faults }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const device = { ...look, ...options };
      const context = await browser.newContext(deviceOptions(server.url, device));
      contexts.push(context);
      await registerLanguage(context, device.language);
      faults.watch(context);
      trackRequests(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  context: async ({ newDevice }, provide) => provide(await newDevice()),

  /** Opens a route of the app on a new device, and gives its page. */
  open: ({ newDevice }, provide) =>
    provide(async (route, options) => {
      const page = await (await newDevice(options)).newPage();
      await page.goto(`/app${route}`);
      return page;
    }),

  people: ({ server }, provide) => provide(peopleOf(server)),
  inbox: ({ server }, provide) => provide(inboxAt(server.inboxUrl)),
  t: async ({ look }, provide) => {
    await loadLanguage(look.language);
    await provide(i18n.getFixedT(look.language));
  },
  picture: ({ look }, provide) =>
    provide((page, name, options) =>
      takePicture(page, `var/screens/${formatLookName(look)}/${name}.png`, options),
    ),
});
