import { screen } from '@testing-library/react-native';
import { backendContext } from '../support/backendContext';
import { createStudent } from '../support/creators';
import { addFromLibrary } from '../support/mediaSteps';
import { createImageAsset, createVideoAsset } from '../support/mocks/expoImagePicker';
import { showQrCode } from '../support/qrSteps';
import { renderApp } from '../support/renderApp';

async function fetchEmbeddedFile(html: string, tagName: string) {
  const escapedUrl = new RegExp(`<${tagName} src="([^"]+)"`).exec(html)![1]!;
  return (await fetch(escapedUrl.replaceAll('&amp;', '&'))).text();
}

it("check 4: a visible profile's QR code opens its uploaded images and videos", async () => {
  const student = await createStudent(backendContext);
  await renderApp({ userId: student.id, url: 'engawa://resume' });
  await addFromLibrary(createImageAsset({ width: 800, height: 600 }), createVideoAsset(5_000));
  await screen.findByText('1 of 10 photos · 1 of 3 videos');

  const html = await (await fetch(await showQrCode())).text();

  expect(await fetchEmbeddedFile(html, 'img')).toBe('jpeg 800x600');
  expect(await fetchEmbeddedFile(html, 'video')).toBe('video content');
});
