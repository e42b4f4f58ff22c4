import { buildQrUrl, EMPTY_RESUME } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { buildOperatorConfig } from '../../dev/backend/operatorConfig';
import { fillField } from '../support/appSteps';
import { decodeQrCodeInHtml } from '../support/decodeQrCodeInHtml';
import { openResumeTab, openSection, pressText, waitForProfile } from '../support/resumeScreens';
import { TEST_BACKEND } from '../support/testBackend';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('check 3: saved basic info exports as a PDF with the QR code', async () => {
  // The native print engine is absent, so the "PDF" holds the HTML that it was asked to print.
  jest.mocked(printToFileAsync).mockImplementation((options) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(options!.html!);
    return Promise.resolve({ uri: file.uri, numberOfPages: 2 });
  });
  const student = await openResumeTab(EMPTY_RESUME);

  await openSection('Basic info');
  await fillField('Full name', '青木 そら');
  await fillField('Name in kana', 'アオキ ソラ');
  await fillField('Birth date', '2005/4/2');
  await fillField('School', '青嵐大学');
  await pressText('Use');
  await waitForProfile(student.id, { fullName: '青木 そら', birthDate: '2005-04-02', gradYear: 2028 });
  await screen.findByText('Saved');
  await pressText('Done');
  await pressText('Export PDF');
  await screen.findByLabelText('Résumé preview');
  fireEvent.press(screen.getByLabelText('Export PDF'));

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [sharedUri, shareOptions] = jest.mocked(shareAsync).mock.lastCall!;
  const sharedContent = await new File(sharedUri).text();
  expect(decodeURI(sharedUri)).toMatch(/\/履歴書_青木_そら_\d{8}\.pdf$/);
  expect(shareOptions).toMatchObject({ mimeType: 'application/pdf' });
  expect(sharedContent).toContain('青嵐大学　卒業見込み');
  expect(await decodeQrCodeInHtml(sharedContent)).toBe(
    buildQrUrl(buildOperatorConfig(TEST_BACKEND).webUrl, student.qrToken),
  );
});
