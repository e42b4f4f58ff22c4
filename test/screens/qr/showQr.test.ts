import type { StudentProfile } from '@engawa/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { readQrCode, showQrCode } from '../../support/qrSteps';
import { renderApp } from '../../support/renderApp';

async function openQrScreen(profile: Partial<StudentProfile> = {}) {
  const student = await createStudent(backendContext, profile);
  await renderApp({ userId: student.id, url: 'engawa://resume' });
  return showQrCode();
}

async function fetchStatus(url: string) {
  return (await fetch(url)).status;
}

describe('Show QR', () => {
  it('shares the link that the code encodes', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const qrUrl = await openQrScreen();

    await pressButton('Share link');

    await waitFor(() => expect(shareSpy).toHaveBeenCalledWith({ message: qrUrl }));
  });

  it('replaces the code after a warning, and only the new one works', async () => {
    const oldUrl = await openQrScreen();

    await pressButton(/^Regenerate code/);
    await confirmAction('Regenerate your code?', 'Regenerate');
    await waitFor(() => expect(readQrCode()).not.toBe(oldUrl));

    expect([await fetchStatus(oldUrl), await fetchStatus(readQrCode())]).toEqual([404, 200]);
  });

  it('offers to make a hidden profile visible', async () => {
    const qrUrl = await openQrScreen({ visible: false });

    await pressButton('Make my profile visible');
    await screen.findByText('Your profile is visible');

    expect(await fetchStatus(qrUrl)).toBe(200);
  });
});

describe('the public page', () => {
  it('is neither cached nor indexed', async () => {
    const { headers } = await fetch(await openQrScreen());

    expect([headers.get('Cache-Control'), headers.get('X-Robots-Tag')]).toEqual([
      'no-store',
      expect.stringContaining('noindex'),
    ]);
  });

  it.each([
    ['ja-JP,ja;q=0.9,en;q=0.8', 'ja'],
    ['en-GB,ja;q=0.5', 'en'],
    ['fr', 'en'],
  ])('answers Accept-Language %s in %s', async (acceptLanguage, expectedLanguage) => {
    const response = await fetch(await openQrScreen(), { headers: { 'Accept-Language': acceptLanguage } });

    expect(await response.text()).toContain(`<html lang="${expectedLanguage}">`);
  });
});
