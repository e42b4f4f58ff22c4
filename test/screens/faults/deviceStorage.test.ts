import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { useSessionStore } from '../../../mobile/src/stores/sessionStore';
import { fillField, findSelectedTab, pressButton, verifyPhoneNumber } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, listMessageBodies } from '../../support/chat';
import { renderApp, restartApp } from '../../support/renderApp';

const TALK_URL = 'engawa://talk';
const QUERY_CACHE_KEY = 'engawa.queries';
const STORAGE_WARNING = /storage is full/;
const getItem = jest.mocked(AsyncStorage.getItem);
const setItem = jest.mocked(AsyncStorage.setItem);
const readStoredItem = getItem.getMockImplementation()!;
const writeStoredItem = setItem.getMockImplementation()!;

type Corruption = (storedValue: string) => string;

const ROW_CORRUPTIONS: [string, Corruption][] = [
  ['truncated', (storedValue) => storedValue.slice(0, storedValue.length / 2)],
  ['JSON of another shape', () => '{"state":{"drafts":7,"entries":{}},"version":0,"clientState":[1]}'],
  [
    'unreadable',
    () => {
      throw new Error('Row too big to fit into CursorWindow');
    },
  ],
];

/** Applied on reading, so that a pending save by the closed app cannot undo it. */
function corruptRows(keyPattern: RegExp, corruptValue: Corruption) {
  getItem.mockImplementation(async (key) => {
    const storedValue = await readStoredItem(key);
    return storedValue && keyPattern.test(key) ? corruptValue(storedValue) : storedValue;
  });
}

async function launchAndSaveTalk() {
  const chat = await createChat(backendContext);
  const services = await renderApp({ userId: chat.student.id, url: TALK_URL });
  await waitFor(async () => expect(await readStoredItem(QUERY_CACHE_KEY)).toContain(chat.thread.id));
  return { ...chat, services };
}

function findThreadRow() {
  return screen.findByRole('button', { name: /Aoba Robotics/ });
}

beforeEach(() => {
  // React and the query cache log each error that they recover from.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => {
  getItem.mockImplementation(readStoredItem);
  setItem.mockImplementation(writeStoredItem);
});

describe('corrupt storage', () => {
  it.each(ROW_CORRUPTIONS)("keeps the login when the app's own rows are %s", async (_name, corruptValue) => {
    await launchAndSaveTalk();
    corruptRows(/^engawa\./, corruptValue);

    await restartApp({ url: TALK_URL });

    expect(await findThreadRow()).toBeOnTheScreen();
  });

  it.each(ROW_CORRUPTIONS)('allows a new login when the saved login is %s', async (_name, corruptValue) => {
    const { student } = await launchAndSaveTalk();
    corruptRows(/^firebase:authUser/, corruptValue);

    await restartApp();
    await pressButton(/Log in/);
    await verifyPhoneNumber(student.phone);

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });

  it.each([[7], [{ items: [null], pages: [null] }], [[{}]]])(
    'loads the list from the server when each saved query holds %j',
    async (data) => {
      await launchAndSaveTalk();
      corruptRows(/^engawa\.queries$/, (storedValue) => {
        const savedCache = JSON.parse(storedValue);
        for (const query of savedCache.clientState.queries) query.state.data = data;
        return JSON.stringify(savedCache);
      });

      await restartApp({ url: TALK_URL });

      expect(await findThreadRow()).toBeOnTheScreen();
    },
  );
});

describe('full storage', () => {
  it('keeps the login across a restart, and sends a message', async () => {
    const { thread } = await launchAndSaveTalk();
    setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));

    const { backend } = await restartApp({ url: `engawa://threads/${thread.id}` });
    await backend.auth.authStateReady();
    expect(backend.auth.currentUser?.uid).toBe(thread.studentId);
    await fillField('Message', 'Still here');
    await pressButton('Send');

    await waitFor(async () =>
      expect(await listMessageBodies(backendContext, thread.id)).toEqual(['Still here']),
    );
  });

  it('warns that a draft is not stored, and stores it on Retry', async () => {
    const { thread, student } = await createChat(backendContext);
    await renderApp({ userId: student.id, url: `engawa://threads/${thread.id}` });
    await screen.findByLabelText('Message');
    setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));

    await fillField('Message', 'Half written');
    await screen.findByText(STORAGE_WARNING);
    setItem.mockImplementation(writeStoredItem);
    await pressButton('Retry');
    await waitFor(() => expect(screen.queryByText(STORAGE_WARNING)).toBeNull());

    await restartApp({ url: `engawa://threads/${thread.id}` });
    expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
  });
});

describe('a logout', () => {
  it("removes the account's saved queries at once, not at the next throttled save", async () => {
    const { services, thread } = await launchAndSaveTalk();

    await signOut(services.backend.auth);
    await waitFor(() => expect(useSessionStore.getState().userId).toBeNull());

    expect((await readStoredItem(QUERY_CACHE_KEY)) ?? '').not.toContain(thread.id);
  });
});
