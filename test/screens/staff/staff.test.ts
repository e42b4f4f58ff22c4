import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Share } from 'react-native';
import { backendContext } from '../../support/backendContext';
import { createCompany, createRecruiter } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { confirmAction, pressButton } from '../../support/appSteps';

async function openStaff({ isAdmin }: { isAdmin: boolean }) {
  const company = await createCompany(backendContext);
  const viewer = await createRecruiter(backendContext, {
    companyId: company.id,
    isAdmin,
    displayName: 'Ken Mori',
  });
  await createRecruiter(backendContext, { companyId: company.id, displayName: 'Mio Tani' });
  await renderApp({ userId: viewer.id, url: 'engawa://staff' });
  await screen.findByText('Mio Tani');
}

it('shares a new invite code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openStaff({ isAdmin: true });

  await pressButton('Create an invite code');
  await pressButton(/^Share /);

  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/enter \w{4}-\w{4}-\w{4}/) }),
  );
});

it('shows the rest of a long staff list on request', async () => {
  const { id: companyId } = await createCompany(backendContext);
  const [viewer] = await Promise.all(
    range(10, 27).map((index) =>
      createRecruiter(backendContext, { companyId, displayName: `Staff ${index}` }),
    ),
  );
  await renderApp({ userId: viewer!.id, url: 'engawa://staff' });

  await pressButton('Show more staff');

  expect(await screen.findByText('Staff 26')).toBeOnTheScreen();
});

it('removes a colleague after a confirmation', async () => {
  await openStaff({ isAdmin: true });

  await pressButton('Manage Mio Tani');
  await pressButton('Remove from company');
  await confirmAction('Remove Mio Tani?', 'Remove from company');

  await waitFor(() => expect(screen.queryByText('Mio Tani')).toBeNull());
});

it('explains why the last admin cannot step down', async () => {
  await openStaff({ isAdmin: true });

  await pressButton('Manage Ken Mori');
  await pressButton('Remove admin rights');
  await confirmAction("Remove Ken Mori's admin rights?", 'Remove admin rights');

  expect(await screen.findByText(/A company needs an admin/)).toBeOnTheScreen();
});

it('offers a recruiter no staff management', async () => {
  await openStaff({ isAdmin: false });

  expect(screen.queryByRole('button', { name: /Manage|invite/ })).toBeNull();
});
