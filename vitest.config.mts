import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{core,functions,dev,scripts}/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'ruleCoverage', include: ['test/ruleCoverage/*.test.ts'], testTimeout: 300_000 },
      },
      { extends: true, test: { name: 'storage', include: ['test/storage/*.test.ts'], testTimeout: 180_000 } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{rules,server}/**/*.test.ts'],
          globalSetup: 'test/support/loadRules.ts',
        },
      },
    ],
  },
});
