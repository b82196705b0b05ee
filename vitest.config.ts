import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Each file holds some fifteen connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['test/{contract,scripts,utils}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/database-template.ts',
        },
      },
    ],
  },
});
