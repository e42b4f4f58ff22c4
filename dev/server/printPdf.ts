import { getChromiumLaunchOptions } from '../backend/checkPrerequisites';

/** Prints `html` on A4 pages. The page can load nothing but the dev server's fonts. */
export async function printPdf(html: string, devServerUrl: string): Promise<Uint8Array<ArrayBuffer>> {
  // Imported on demand, because Playwright takes a second to load.
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.route(
      (url) => !url.href.startsWith(`${devServerUrl}/fonts/`),
      (route) => route.abort(),
    );
    await page.setContent(html);
    await page.addStyleTag({ url: `${devServerUrl}/fonts/index.css` });
    await page.evaluate('document.body.offsetHeight, document.fonts.ready');
    return new Uint8Array(await page.pdf({ format: 'A4', printBackground: true }));
  } finally {
    await browser.close();
  }
}
