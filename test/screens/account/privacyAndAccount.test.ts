import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readFields } from '../../support/account';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp } from '../../support/renderApp';

async function openDeletionAsAdmin({ hasColleague }: { hasColleague: boolean }) {
  const { id: companyId } = await createCompany(backendContext);
  const admin = await createRecruiter(backendContext, { companyId, isAdmin: true });
  if (hasColleague) await createRecruiter(backendContext, { companyId, displayName: 'Mio Tani' });
  await renderApp({ userId: admin.id, url: 'engawa://account/delete' });
  return companyId;
}

it('shares the export as a JSON file', async () => {
  const student = await createStudent(backendContext);
  const fileSharer = { shareFile: jest.fn(), shareText: jest.fn(), shareLink: jest.fn() };
  await renderApp({ userId: student.id, url: 'engawa://account', services: { fileSharer } });

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(fileSharer.shareText).toHaveBeenCalledWith({
      content: expect.stringContaining(student.phone),
      fileName: expect.stringMatching(/^engawa-data-[\d-]{10}\.json$/),
      mimeType: 'application/json',
    }),
  );
});

it("opens the privacy policy in the app's language", async () => {
  const student = await createStudent(backendContext);
  const { config } = await renderApp({ userId: student.id, url: 'engawa://account' });

  await pressButton('Privacy policy');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(`${config.webUrl}/privacy/en`));
});

it('links to the terms at sign-up', async () => {
  const { config } = await renderApp();
  await pressButton('Sign up');

  fireEvent.press(await screen.findByRole('link', { name: 'Terms of use' }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(`${config.webUrl}/terms/en`));
});

it('lets a suspended user delete their account', async () => {
  const student = await createStudent(backendContext, {}, { isSuspended: true });
  await renderApp({ userId: student.id });

  await pressButton('Privacy and account');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await confirmAction('Delete your account?', 'Delete for good');

  expect(await screen.findByRole('button', { name: 'Try it' })).toBeOnTheScreen();
});

it('disables deletion while offline', async () => {
  const student = await createStudent(backendContext);
  await renderApp({ userId: student.id, url: 'engawa://account/delete' });
  await screen.findByText('What goes');

  setIsOnline(false);

  expect(await screen.findByRole('button', { name: 'Delete my account', disabled: true })).toBeOnTheScreen();
});

it('sends the last admin to the staff list to hand over', async () => {
  await openDeletionAsAdmin({ hasColleague: true });

  await pressButton('Choose a new admin');

  expect(await screen.findByRole('button', { name: 'Manage Mio Tani' })).toBeOnTheScreen();
});

it('closes the company with its only member', async () => {
  const companyId = await openDeletionAsAdmin({ hasColleague: false });

  await pressButton('Close company and delete');
  await confirmAction('Close the company and delete your account?', 'Delete for good');
  await screen.findByRole('button', { name: 'Try it' });

  expect(await readFields(backendContext, `companies/${companyId}`)).toMatchObject({ status: 'closed' });
});

it('asks for a handover when a colleague joined after the screen was opened', async () => {
  const companyId = await openDeletionAsAdmin({ hasColleague: false });
  await pressButton('Close company and delete');
  await createRecruiter(backendContext, { companyId });

  await confirmAction('Close the company and delete your account?', 'Delete for good');

  expect(await screen.findByText('Hand over first')).toBeOnTheScreen();
});
