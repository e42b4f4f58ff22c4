import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function sendPhoto(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('chat.sendPhoto') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media.chooseFromLibrary') }).click();
  await (await fileChooser).setFiles('mobile/assets/icon.png');
}

/** The Talk list behind the chat can hold the same text, so queries start here. */
export function getMessageList(page: Page) {
  return page.getByTestId('message-list');
}

export async function scrollMessages(page: Page, distance: number) {
  await getMessageList(page).evaluate((list, top) => list.scrollBy({ top }), distance);
}
