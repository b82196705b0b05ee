import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chooseLooks, formatLookName } from './scripts/lib/looks';
import { loadEnvFile } from './server/src/command';

loadEnvFile();

// `npm run screens` passes on what it was asked for.
const looks = process.env.PICTURE_LOOKS ? JSON.parse(process.env.PICTURE_LOOKS) : chooseLooks({});

export default defineConfig({
  outputDir: 'var/playwright',
  globalSetup: './test/browser/global-setup.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Each worker has its own server, and PostgreSQL allows 100 connections by default.
  workers: Math.min(Math.max(availableParallelism() - 1, 1), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    ...looks.map((look) => ({
      name: formatLookName(look),
      testDir: 'test/pictures',
      use: {
        world: 'sample',
        look,
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: look.width < 1000 ? 2 : 1,
      },
    })),
  ],
});
