import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { resolveConfirmation } from '../../../mobile/src/stores/feedbackStore';
import { setMessageDraft } from '../../../mobile/src/stores/messageDraftStore';
import { backendContext } from '../../support/backendContext';
import { generatePhoneNumber } from '../../support/builders';
import { createChat } from '../../support/chat';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { confirmAction, findSelectedTab, pressButton, verifyPhoneNumber } from '../../support/appSteps';

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('switches the language on Welcome', async () => {
  await renderApp();

  await pressButton('日本語');

  expect(await screen.findByRole('button', { name: '新規登録' })).toBeOnTheScreen();
});

it('leaves nothing of the account on the device after logging out', async () => {
  const student = await createStudent(backendContext);
  await renderApp({ userId: student.id, url: 'engawa://my-page' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain(student.fullName));

  await pressButton('Log out');
  await confirmAction('Log out?', 'Log out');

  await screen.findByRole('button', { name: 'Try it' });
  await waitFor(async () =>
    expect(await readDeviceStorage()).not.toMatch(new RegExp(`${student.id}|${student.fullName}`)),
  );
});

describe('the logout confirmation', () => {
  afterEach(() => resolveConfirmation('dismissed'));

  async function openMyPage() {
    await renderApp({ userId: (await createStudent(backendContext)).id, url: 'engawa://my-page' });
    await screen.findByRole('button', { name: 'Log out' });
  }

  it('warns of nothing when nothing would be lost', async () => {
    await openMyPage();

    await pressButton('Log out');

    expect(await screen.findByText('You can log in again with your phone number.')).toBeOnTheScreen();
  });

  it('warns of an unsent draft', async () => {
    await openMyPage();
    setMessageDraft('company_student', 'Hello');

    await pressButton('Log out');

    expect(await screen.findByText(/^Drafts, messages and files/)).toBeOnTheScreen();
  });

  it('warns that an account without a phone number cannot log in again', async () => {
    await renderApp({ userId: (await createStudent(backendContext, {}, { phone: null })).id });

    await pressButton('Log out');

    expect(await screen.findByText(/^This account has no phone number/)).toBeOnTheScreen();
  });
});

it('tells a recruiter at once that they were removed', async () => {
  const recruiter = await createRecruiter(backendContext, {
    companyId: (await createCompany(backendContext)).id,
  });
  await renderApp({ userId: recruiter.id });
  await findSelectedTab(/^Students/);

  await backendContext.firestore
    .doc(`users/${recruiter.id}`)
    .update({ companyId: null, removalReason: 'removed' });

  expect(await screen.findByText('You were removed from your company')).toBeOnTheScreen();
});

it("leaves none of a company's chats or drafts on the device of a recruiter whom it removed", async () => {
  const { recruiter, student, thread } = await createChat(backendContext);
  await renderApp({ userId: recruiter.id, url: 'engawa://talk' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain(thread.id));
  setMessageDraft(thread.id, 'Hello');

  await backendContext.firestore
    .doc(`users/${recruiter.id}`)
    .update({ companyId: null, removalReason: 'removed' });

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(student.id));
  expect(await screen.findByText('You were removed from your company')).toBeOnTheScreen();
});

it('restores an account whose number was reassigned once it has a new number', async () => {
  const student = await createStudent(backendContext, {}, { phone: null });
  await renderApp({ userId: student.id });

  await pressButton('Add a number');
  await verifyPhoneNumber(generatePhoneNumber());

  expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
});
