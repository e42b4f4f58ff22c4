import { formatInviteCode } from '@engawa/core';
import { issueInvite } from '@engawa/functions/src/staff/issueInvite';
import { randomBytes } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { backendContext } from '../../support/backendContext';
import { generatePhoneNumber } from '../../support/builders';
import { createCompany, createStudent, createUser } from '../../support/creators';
import { renderApp, restartApp } from '../../support/renderApp';
import {
  fillField,
  findSelectedTab,
  pressButton,
  submitPhoneNumber,
  verifyPhoneNumber,
} from '../../support/appSteps';

async function completeProfileSetup() {
  await fillField('Full name', '髙﨑　𠮷乃');
  await fillField('School', 'Seiran University');
  await pressButton(/^Graduation year/);
  fireEvent.press(await screen.findByRole('radio', { name: `Class of ${new Date().getFullYear() + 1}` }));
  await pressButton('Get started');
}

async function openRecruiterStep() {
  await renderApp({ userId: (await createUser(backendContext, { role: null })).id });
  fireEvent.press(await screen.findByRole('radio', { name: /I'm a recruiter/ }));
  await pressButton('Next');
}

describe('phone and code', () => {
  it('explains a landline number beside the field', async () => {
    await renderApp();
    await pressButton('Sign up');

    await fillField('Mobile number', '03-1234-5678');
    await pressButton('Send code');

    expect(await screen.findByText('Enter a mobile number')).toBeOnTheScreen();
  });

  it('submits a pasted code that has full-width digits and a space', async () => {
    await renderApp();
    await pressButton('Sign up');
    const code = await submitPhoneNumber(generatePhoneNumber());
    const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);

    await fillField('6-digit code', `${fullWidthCode.slice(0, 3)} ${fullWidthCode.slice(3)}`);

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
  });

  it('returns to the code already sent when the same number is entered again', async () => {
    await renderApp();
    await pressButton('Sign up');
    await submitPhoneNumber(generatePhoneNumber());

    await pressButton('Change number');
    await pressButton('Send code');

    expect(await screen.findByText(/^Send again in /)).toBeOnTheScreen();
  });

  it('asks for the name on a dormant account before logging in', async () => {
    const student = await createStudent(backendContext, {}, { lastActiveAt: 0 });
    await renderApp();
    await pressButton('Log in');
    await verifyPhoneNumber(student.phone);

    await fillField('Name on the account', student.fullName);
    await pressButton('Log in');

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });
});

describe('a student', () => {
  it('returns to the tab that asked them to sign up', async () => {
    await renderApp();
    await pressButton('Try it');
    fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name: 'My page' }));
    await screen.findByText('Sign up to get your page');

    await pressButton('Sign up');
    await verifyPhoneNumber(generatePhoneNumber());
    await pressButton('Next');
    await completeProfileSetup();

    expect(await findSelectedTab(/^My page/)).toBeOnTheScreen();
  });

  it('resumes at profile setup after a restart', async () => {
    await renderApp({ userId: (await createUser(backendContext, { role: null })).id });
    await pressButton('Next');
    await screen.findByText('A little about you');

    await restartApp();

    expect(await screen.findByText('A little about you')).toBeOnTheScreen();
  });

  it('stays hidden from companies unless they choose otherwise', async () => {
    const student = await createStudent(backendContext, { isSetupComplete: false, visible: false });
    await renderApp({ userId: student.id });

    await completeProfileSetup();
    await findSelectedTab(/^Search/);

    const profile = await backendContext.firestore.doc(`studentProfiles/${student.id}`).get();
    expect(profile.data()).toMatchObject({ fullName: '髙﨑　𠮷乃', visible: false });
  });
});

describe('a recruiter', () => {
  it('joins with an invite code', async () => {
    const company = await createCompany(backendContext);
    const inviteCode = await issueInvite(backendContext, {
      companyId: company.id,
      isAdmin: false,
      entropy: randomBytes(12),
    });
    await openRecruiterStep();

    await fillField('Invite code', formatInviteCode(inviteCode).toLowerCase());
    await fillField('Your name', 'Mio Tani');
    await pressButton('Join');

    expect(await findSelectedTab(/^Students/)).toBeOnTheScreen();
  });

  it("is shown the operator's contact", async () => {
    await openRecruiterStep();

    expect(await screen.findByText(/^Write to .+ at .+@/)).toBeOnTheScreen();
  });
});
