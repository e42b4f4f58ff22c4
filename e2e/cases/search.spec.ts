import { range } from 'es-toolkit';
import { backendContext } from '../../test/support/backendContext';
import { createListedCompany, generateKeyword } from '../../test/support/search';
import { expect, test } from '../harness/fixtures';

const COMPANY_COUNT = 23;

test('the second page of results keeps its scroll position across a visit to a company', async ({
  openApp,
}) => {
  const keyword = generateKeyword();
  await Promise.all(
    range(COMPANY_COUNT).map((index) =>
      createListedCompany(backendContext, {
        // Filtered results are in ID order.
        id: `${keyword}-${100 + index}`,
        name: `Company ${index + 1}`,
        tagline: keyword,
      }),
    ),
  );
  const page = await openApp();
  await page.getByRole('button', { name: 'Try it' }).click();
  await page.getByRole('searchbox').fill(keyword);
  await page.getByText('Company 1', { exact: true }).hover();
  const lastCard = page.getByRole('button', { name: `Company ${COMPANY_COUNT} IT` });
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(lastCard).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await lastCard.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(lastCard).toBeInViewport();
  await expect(page.getByRole('searchbox')).toHaveValue(keyword);
});
