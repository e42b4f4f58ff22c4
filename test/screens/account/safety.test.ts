import { fireEvent, screen } from '@testing-library/react-native';
import { setCompanyStatus, setUserSuspension } from '../../../functions/src/account/suspension';
import { listReports } from '../../support/account';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat } from '../../support/chat';
import { createPairBlock, createParties } from '../../support/interests';
import { renderApp } from '../../support/renderApp';

async function openChat(role: 'student' | 'recruiter') {
  const chat = await createChat(backendContext);
  await renderApp({ userId: chat[role].id, url: `engawa://threads/${chat.thread.id}` });
  await screen.findByLabelText('Message');
  return chat;
}

async function openReportForm() {
  const chat = await openChat('student');
  await pressButton('Report or block');
  await pressButton('Report this company');
  return chat;
}

describe('blocking', () => {
  it("replaces a company page's main button with Unblock", async () => {
    const { student, company } = await createParties(backendContext);
    await renderApp({ userId: student.id, url: `engawa://companies/${company.id}` });

    await pressButton('Report or block');
    await pressButton('Block this company');
    await confirmAction('Block this company?', 'Block');

    expect(await screen.findByText('You blocked this company.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Want to talk' })).toBeNull();
  });

  it("hides a student's profile", async () => {
    const { student, recruiter } = await createParties(backendContext, { fullName: 'Nagi Umeda' });
    await renderApp({ userId: recruiter.id, url: `engawa://students/${student.id}` });

    await pressButton('Report or block');
    await pressButton('Block this student');
    await confirmAction('Block this student?', 'Block');

    expect(await screen.findByText('Your company blocked this student.')).toBeOnTheScreen();
    expect(screen.queryByText('Nagi Umeda')).toBeNull();
  });

  it('is undone from the list in settings', async () => {
    const parties = await createParties(backendContext);
    await createPairBlock(backendContext, parties, 'student');
    await renderApp({ userId: parties.student.id, url: 'engawa://account' });

    await pressButton('Blocked companies');
    await pressButton('Unblock');
    await confirmAction('Unblock this company?', 'Unblock');

    expect(await screen.findByText('No blocked companies')).toBeOnTheScreen();
  });

  it('is not offered to a guest', async () => {
    const { company } = await createParties(backendContext);

    await renderApp({ url: `engawa://companies/${company.id}` });
    await screen.findByRole('button', { name: 'Want to talk' });

    expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
  });
});

describe('reporting', () => {
  it('stores the reason and the details', async () => {
    const { student, company } = await openReportForm();

    fireEvent.press(await screen.findByRole('radio', { name: 'Spam, sales or a scam' }));
    await fillField('Details', 'They tried to sell me a course.');
    await pressButton('Send report');
    await screen.findByText('Thanks for telling us');

    expect(await listReports(backendContext, student.id)).toMatchObject([
      { companyId: company.id, reason: 'spam', source: 'chat', comment: 'They tried to sell me a course.' },
    ]);
  });

  it('asks for a reason', async () => {
    await openReportForm();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });
});

describe('an open chat', () => {
  it("explains the student's suspension", async () => {
    const { student } = await openChat('recruiter');

    await setUserSuspension(backendContext, student.id, true);

    expect(await screen.findByText('This ended because an account was suspended.')).toBeOnTheScreen();
  });

  it("explains the company's closure", async () => {
    const { company } = await openChat('student');

    await setCompanyStatus(backendContext, company.id, 'closed');

    expect(await screen.findByText('This ended because the company left Engawa.')).toBeOnTheScreen();
  });
});
