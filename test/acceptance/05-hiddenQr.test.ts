import { fireEvent, screen } from '@testing-library/react-native';
import { confirmAction, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createStudent } from '../support/creators';
import { showQrCode } from '../support/qrSteps';
import { openUrl, renderApp } from '../support/renderApp';

it('check 5: the same QR code shows "not available" once the profile is hidden', async () => {
  const student = await createStudent(backendContext);
  await renderApp({ userId: student.id, url: 'engawa://resume' });
  const qrUrl = await showQrCode();
  expect((await fetch(qrUrl)).status).toBe(200);
  await pressButton('Back');

  openUrl('engawa://my-page');
  fireEvent.press(await screen.findByRole('switch', { name: 'Visible to companies', checked: true }));
  await confirmAction('Hide your profile?', 'Hide profile');
  await screen.findByText('Your profile is hidden');

  expect(await (await fetch(qrUrl)).text()).toContain('not available');
});
