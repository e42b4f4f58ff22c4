import { defineConfig } from '@playwright/test';
import { getDevServerUrl } from './dev/backend/backendConfig';
import { getChromiumLaunchOptions } from './dev/backend/checkPrerequisites';
import type { ProjectOptions, WorkerOptions } from './e2e/harness/fixtures';
import { TEST_BACKEND } from './test/support/testBackend';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const APPEARANCES = [
  { colorScheme: 'light', locale: 'en' },
  { colorScheme: 'dark', locale: 'ja' },
] as const;

const screenshotProjects = APPEARANCES.flatMap((appearance) =>
  VIEWPORTS.map((viewport) => ({
    name: `${appearance.colorScheme}-${appearance.locale}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { ...appearance, viewport, deviceScaleFactor: 2, hasDemoData: true },
  })),
);

const largeTextProject = {
  ...screenshotProjects[0],
  name: 'light-en-390-large',
  use: { ...screenshotProjects[0]?.use, fontScale: 2 },
};

export default defineConfig<ProjectOptions, WorkerOptions>({
  globalSetup: './e2e/harness/buildWebApp.ts',
  outputDir: '.local/playwright',
  reporter: 'list',
  workers: Number(process.env.ENGAWA_BACKEND_COUNT ?? 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getDevServerUrl(TEST_BACKEND),
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en',
    timezoneId: 'Asia/Tokyo',
    viewport: VIEWPORTS[0],
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'cases', testDir: 'e2e/cases' }, ...screenshotProjects, largeTextProject],
});
