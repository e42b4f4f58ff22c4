import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** With the sheet of media sources open. */
export async function chooseFiles(page: Page, t: TFunction, files: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: t('media.chooseFromLibrary') }).click(),
  ]);
  await fileChooser.setFiles(files);
}
