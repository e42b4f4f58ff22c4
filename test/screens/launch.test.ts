import { screen } from '@testing-library/react-native';
import { backendContext } from '../support/backendContext';
import { createCompany, createRecruiter, createStudent } from '../support/creators';
import { openUrl, renderApp, restartApp } from '../support/renderApp';

function findSelectedTab(name: RegExp) {
  return screen.findByRole(/^(tab|button)$/, { name, selected: true });
}

describe('launch', () => {
  it('opens Search for a student', async () => {
    const student = await createStudent(backendContext);

    await renderApp({ userId: student.id });

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });

  it('opens Students for a recruiter', async () => {
    const company = await createCompany(backendContext);
    const recruiter = await createRecruiter(backendContext, { companyId: company.id });

    await renderApp({ userId: recruiter.id });

    expect(await findSelectedTab(/^Students/)).toBeOnTheScreen();
  });

  it('keeps the login across a restart that a deep link causes', async () => {
    const student = await createStudent(backendContext);
    await renderApp({ userId: student.id });
    await findSelectedTab(/^Search/);

    const { backend } = await restartApp({ url: 'engawa://talk' });

    expect(await findSelectedTab(/^Talk/)).toBeOnTheScreen();
    await backend.auth.authStateReady();
    expect(backend.auth.currentUser?.uid).toBe(student.id);
  });

  it('ignores a deep link whose ID holds a slash', async () => {
    const student = await createStudent(backendContext);

    await renderApp({ userId: student.id, url: 'engawa://threads/a%2Fb' });

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });

  it('follows a deep link while it runs', async () => {
    const student = await createStudent(backendContext);
    await renderApp({ userId: student.id });
    await findSelectedTab(/^Search/);

    openUrl('engawa://talk');

    expect(await findSelectedTab(/^Talk/)).toBeOnTheScreen();
  });
});
