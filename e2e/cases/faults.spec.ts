import type { Page, Route } from '@playwright/test';
import { getDevServerUrl } from '../../dev/backend/backendConfig';
import { createApplication, createHiringFixture } from '../../test/support/applications';
import { backendContext } from '../../test/support/backendContext';
import { generatePhoneNumber } from '../../test/support/builders';
import { createChat, createMessage, listMessageBodies } from '../../test/support/chat';
import { createPosting, createStudent } from '../../test/support/creators';
import { createOffer, createParties, readInterest } from '../../test/support/interests';
import { devServer, TEST_BACKEND } from '../../test/support/testBackend';
import { getMessageList, sendPhoto, sendText } from '../harness/chatSteps';
import { expect, test } from '../harness/fixtures';

const BUSY_TEXT = 'Busy, try again shortly';
const OFFLINE_BANNER = "You're offline. Showing what was saved.";
const TYPED_TEXT = 'Typed on the train';
const COMMIT_URL = /documents:commit/;
const CORS_HEADERS = {
  'access-control-allow-origin': getDevServerUrl(TEST_BACKEND),
  'access-control-allow-credentials': 'true',
};

const REQUEST_FAULTS: Record<string, (route: Route) => Promise<void>> = {
  'the request is lost': (route) => route.abort(),
  'the response is lost': async (route) => {
    await route.fetch();
    await route.abort();
  },
  'the server answers 503': (route) =>
    route.fulfill({
      status: 503,
      headers: CORS_HEADERS,
      json: { error: { status: 'UNAVAILABLE', message: 'Overloaded' } },
    }),
};

function locateText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Reloads with no network but the one that serves the app's own files, which a phone has installed. */
async function restartOffline(page: Page, savedTexts: string[]) {
  for (const text of savedTexts) {
    await expect.poll(() => page.evaluate(() => localStorage.getItem('engawa.queries'))).toContain(text);
  }
  const { auth, firestore, functions } = TEST_BACKEND.ports;
  await page.route(
    (url) => [auth, firestore, functions].includes(Number(url.port)),
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/');
}

test.afterEach(() => devServer.setFaults({ sms: 'normal', push: 'normal', storage: 'normal' }));

for (const [faultName, failRequest] of Object.entries(REQUEST_FAULTS)) {
  test(`an offer is sent and counted once when ${faultName}`, async ({ openApp }) => {
    const { recruiter, student, company } = await createParties(backendContext);
    const page = await openApp({ userId: recruiter.id, path: `/students/${student.id}/offer` });
    await page.route('**/sendOffer', failRequest, { times: 1 });
    await page.getByRole('textbox', { name: 'Message' }).fill(TYPED_TEXT);

    await pressButton(page, /^Send/);
    await expect(locateText(page, BUSY_TEXT)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(TYPED_TEXT);
    await pressButton(page, /^Send/);

    await expect(locateText(page, /^Offer sent/)).toBeVisible();
    const quota = await backendContext.firestore.doc(`offerQuotas/${company.id}`).get();
    expect(quota.get('usedCount')).toBe(1);
  });

  test(`an application is submitted when ${faultName}`, async ({ openApp }) => {
    const { student, posting, company } = await createHiringFixture(backendContext);
    const page = await openApp({ userId: student.id, path: `/postings/${posting.id}` });
    await pressButton(page, 'Apply');
    await page.getByLabel(`Why ${company.name}?`).fill(TYPED_TEXT);
    await pressButton(page, 'Review');
    await page.route(COMMIT_URL, failRequest);

    await pressButton(page, 'Submit application');
    await expect(locateText(page, BUSY_TEXT)).toBeVisible();
    await page.unroute(COMMIT_URL);
    await pressButton(page, 'Submit application');

    await pressButton(page, 'View application');
    await expect(locateText(page, TYPED_TEXT)).toBeVisible();
  });

  test(`a draft is saved as one revision when ${faultName}`, async ({ openApp }) => {
    const student = await createStudent(backendContext);
    const page = await openApp({ userId: student.id, path: '/resume' });
    await pressButton(page, /^Self-PR/);
    await page.route(COMMIT_URL, failRequest);

    await page.getByLabel('Your self-PR').fill(TYPED_TEXT);
    await expect(locateText(page, BUSY_TEXT)).toBeVisible();
    await page.unroute(COMMIT_URL);
    await pressButton(page, 'Retry');

    await expect(locateText(page, /^Saved/)).toBeVisible();
    const profile = await backendContext.firestore.doc(`studentProfiles/${student.id}`).get();
    expect(profile.data()).toMatchObject({ selfPr: TYPED_TEXT, revisions: { selfPr: 1 } });
  });
}

test('a function that hangs times out, and the next attempt works', async ({ openApp }) => {
  const { student, company } = await createParties(backendContext);
  const page = await openApp({ userId: student.id, path: `/companies/${company.id}/want-to-talk` });
  await page.route('**/sendWantToTalk', () => undefined, { times: 1 });

  await sendText(page, TYPED_TEXT);
  await expect(locateText(page, BUSY_TEXT)).toBeVisible({ timeout: 40_000 });
  await pressButton(page, 'Send');

  await expect(locateText(page, /^Sent\./)).toBeVisible();
});

test('a message is delivered once when the network drops while it is sent', async ({ openApp }) => {
  const { student, thread } = await createChat(backendContext);
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await page.route(/Firestore\/Write\/channel/, (route) => route.abort());

  await sendText(page, TYPED_TEXT);
  await page.context().setOffline(true);
  await expect(locateText(page, OFFLINE_BANNER)).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);

  await expect.poll(() => listMessageBodies(backendContext, thread.id)).toEqual([TYPED_TEXT]);
  await expect(getMessageList(page).getByText(TYPED_TEXT)).toHaveCount(1);
});

test('a photo is sent once after the storage has failed', async ({ openApp, t }) => {
  const { student, thread } = await createChat(backendContext);
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await devServer.setFaults({ storage: 'failing' });

  await sendPhoto(page, t);
  await expect(locateText(page, t('errors.upload_failed'))).toBeVisible();
  await devServer.setFaults({ storage: 'normal' });
  await pressButton(page, 'Try again');

  await expect.poll(() => listMessageBodies(backendContext, thread.id)).toEqual(['']);
  expect(await devServer.listObjects(`threads/${thread.id}/`)).toHaveLength(1);
});

test('a code is sent at the next attempt after the SMS gateway has failed', async ({ openApp, t }) => {
  const phone = generatePhoneNumber();
  const page = await openApp();
  await pressButton(page, /Log in/);
  await page.getByLabel('Mobile number').fill(phone);
  await devServer.setFaults({ sms: 'failing' });

  await pressButton(page, 'Send code');
  await expect(locateText(page, t('errors.sms_failed'))).toBeVisible();
  await devServer.setFaults({ sms: 'normal' });
  await pressButton(page, 'Send code');

  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  expect((await devServer.listSms()).filter((record) => record.phone === phone)).toHaveLength(1);
});

test('an offer is accepted although the push gateway fails', async ({ openApp }) => {
  const parties = await createParties(backendContext);
  await createOffer(backendContext, parties);
  const page = await openApp({ userId: parties.student.id, path: '/offers' });
  await devServer.setFaults({ push: 'failing' });

  await pressButton(page, 'Accept');

  await expect(locateText(page, /^Say hello/)).toBeVisible();
  expect(await readInterest(backendContext, parties, 'offer')).toMatchObject({ status: 'accepted' });
});

const COLD_STARTS = [
  { role: 'student', tabName: /^Offers/, listText: 'Shall we talk?', threadName: /Aoba Robotics/ },
  { role: 'recruiter', tabName: /^Applications/, listText: 'Hana Sato', threadName: /Hana Sato/ },
] as const;

for (const { role, tabName, listText, threadName } of COLD_STARTS) {
  test(`a ${role} who starts without a network sees saved lists and messages`, async ({ openApp }) => {
    const chat = await createChat(backendContext);
    const posting = await createPosting(backendContext, { companyId: chat.company.id });
    await createApplication(backendContext, { posting, student: chat.student });
    await createOffer(backendContext, chat);
    await createMessage(backendContext, chat.thread, chat.recruiter, { body: 'Saved message' });
    const page = await openApp({ userId: chat[role].id });
    async function expectListsAndMessages() {
      await page.getByRole('tab', { name: tabName }).click();
      await expect(locateText(page, listText)).toBeVisible();
      await page.getByRole('tab', { name: /^Talk/ }).click();
      await page.getByRole('button', { name: threadName }).filter({ hasText: 'Saved message' }).click();
      await expect(getMessageList(page).getByText('Saved message')).toBeVisible();
    }
    await expectListsAndMessages();

    await restartOffline(page, ['"body":"Saved message"']);

    await expectListsAndMessages();
    await expect(locateText(page, OFFLINE_BANNER)).toBeVisible();
  });
}
