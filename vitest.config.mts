import { defineConfig } from 'vitest/config';

const LOAD_RULES = 'test/support/loadRules.ts';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { name: 'unit', include: ['{core,functions,dev,scripts}/**/*.test.ts'] },
      { name: 'rules', include: ['test/rules/*.test.ts'], globalSetup: LOAD_RULES },
      { name: 'ruleCoverage', include: ['test/ruleCoverage/*.test.ts'] },
      { name: 'server', include: ['test/server/**/*.test.ts'], globalSetup: LOAD_RULES },
      { name: 'storage', include: ['test/storage/*.test.ts'], testTimeout: 180_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
