import type { Company } from '@engawa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setUserSuspension } from '../../../functions/src/account/suspension';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { generateId } from '../../support/builders';
import { createRecruiter, createStudent } from '../../support/creators';
import { openUrl, renderApp } from '../../support/renderApp';
import { createListedCompany } from '../../support/search';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `engawa://${path}`,
  openURL: jest.fn(() => Promise.resolve(true)),
}));

async function openCompanyAsStudent(overrides: Partial<Company> = {}) {
  const [{ company }, student] = await Promise.all([
    createListedCompany(backendContext, overrides),
    createStudent(backendContext),
  ]);
  await createRecruiter(backendContext, { companyId: company.id, displayName: 'Mio Tani' });
  await renderApp({ userId: student.id, url: `engawa://companies/${company.id}` });
}

describe('Company detail', () => {
  it('shows the overview, the introduction and the reply time', async () => {
    await openCompanyAsStudent({
      foundedYear: 2017,
      employees: 1_200,
      prefecture: 'nagano',
      overview: 'Flood warnings for towns.',
      intro: 'We work in teams of four.',
      replyTimeDays: 2,
    });

    await screen.findByText('Head office');
    for (const text of [
      '2017',
      '1,200',
      'Nagano',
      'Flood warnings for towns.',
      'We work in teams of four.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('Replies in 2 days')).toBeOnTheScreen();
  });

  it('shows the staff to a student', async () => {
    await openCompanyAsStudent();

    expect(await screen.findByText('Mio Tani')).toBeOnTheScreen();
  });

  it('leaves a suspended recruiter out of the staff', async () => {
    const { company } = await createListedCompany(backendContext);
    const companyId = company.id;
    await createRecruiter(backendContext, { companyId, displayName: 'Mio Tani' });
    const { id } = await createRecruiter(backendContext, { companyId, displayName: 'Ken Mori' });
    await setUserSuspension(backendContext, id, true);

    await renderApp({
      userId: (await createStudent(backendContext)).id,
      url: `engawa://companies/${companyId}`,
    });

    await screen.findByText('Mio Tani');
    expect(screen.queryByText('Ken Mori')).toBeNull();
  });

  it('invites a guest to sign up in place of the staff', async () => {
    const { company } = await createListedCompany(backendContext);
    await createRecruiter(backendContext, { companyId: company.id, displayName: 'Mio Tani' });
    await renderApp();
    await pressButton('Try it');
    await screen.findByLabelText('Company, job or keyword');

    openUrl(`engawa://companies/${company.id}`);

    expect(await screen.findByText("Sign up to see who you'd be talking to.")).toBeOnTheScreen();
    expect(screen.queryByText('Mio Tani')).toBeNull();
  });

  it('plays the intro video', async () => {
    const id = generateId('company');
    await openCompanyAsStudent({ id, introVideoKey: `companies/${id}/intro.mp4` });

    await pressButton('Play intro video');

    expect(await screen.findByLabelText('Video')).toBeOnTheScreen();
  });

  it('opens the website', async () => {
    await openCompanyAsStudent({ website: 'https://www.minamo.example/' });

    fireEvent.press(await screen.findByRole('link', { name: 'minamo.example' }));

    expect(openURL).toHaveBeenCalledWith('https://www.minamo.example/');
  });

  it('explains a company that has closed', async () => {
    await openCompanyAsStudent({ status: 'closed' });

    expect(await screen.findByText('This company is no longer on Engawa.')).toBeOnTheScreen();
  });
});
