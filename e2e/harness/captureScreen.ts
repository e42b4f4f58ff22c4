import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { LOCAL_DIRECTORY } from '../../dev/backend/paths';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A phone scrolls by touch, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const MAX_CAPTURE_COUNT = 8;

/** Captures until two images are equal, since sheets and dialogs animate in JavaScript. A spinner never settles. */
async function captureSettledImage(page: Page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Writes `.local/screenshots/<project>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string) {
  const outputDirectory = path.join(LOCAL_DIRECTORY, 'screenshots', test.info().project.name);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), await captureSettledImage(page));
}

/** Saves a screenshot. An accessibility violation fails the test at its end. */
export async function captureScreen(page: Page, name: string) {
  await saveScreenshot(page, name);

  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([]);
}
