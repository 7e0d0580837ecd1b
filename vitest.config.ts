import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    globalSetup: ['test/support/checkPostgres.ts'],
    // Kysely imports the TypeScript migration files, so Vitest has to transform it.
    server: {deps: {inline: ['kysely']}},
    projects: [
      {
        extends: true,
        test: {name: 'server', include: ['{core,server,dev,test/system}/**/*.test.ts']},
      },
      {
        extends: true,
        test: {name: 'real-data', include: ['test/real-data/**/*.test.ts'], testTimeout: 300_000},
      },
    ],
  },
});
