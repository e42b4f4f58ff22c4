import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getDocsFromServer, setDoc } from 'firebase/firestore';
import type { ReactNode } from 'react';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { buildPageQuery, parsePage } from '../../../mobile/src/data/chat/messagePage';
import {
  MAX_LOADED_PAGE_COUNT,
  OLDER_PAGE_SIZE,
  useMessageWindow,
} from '../../../mobile/src/data/chat/useMessageWindow';
import { RECENT_PAGE_SIZE } from '../../../mobile/src/data/chat/useRecentMessages';
import { createQueryClient } from '../../../mobile/src/data/queryCache';
import { ServicesContext } from '../../../mobile/src/services/useServices';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMessage, createMessages, createReadState } from '../../support/chat';
import { createTestContext } from '../../support/createTestContext';
import { getListenerCount } from '../../support/mocks/firestoreProbe';
import { renderApp } from '../../support/renderApp';
import { clearRenders, listRenderedMessages, listRenderedTexts } from '../../support/renderProbe';
import { clearRequests, summarizeRequests } from '../../support/requestLog';
import { findMessageList } from './chatSteps';

const MESSAGE_COUNT = 10_000;

jest.mock('firebase/firestore', () => require('../../support/mocks/firestoreProbe').firestoreProbe);

// A project without triggers, which would otherwise run once for each seeded message.
const context = { ...createTestContext(), auth: backendContext.auth };
const { projectId } = context.firebaseApp.options;
let chat: Awaited<ReturnType<typeof createChat>>;

beforeAll(async () => {
  chat = await createChat(context);
  await createMessages(context, chat.thread, chat.recruiter, MESSAGE_COUNT);
  await createReadState(context, chat.thread, chat.recruiter.id, 0);
  await createReadState(context, chat.thread, chat.student.id, Date.now());
});

async function openTalk() {
  const services = await renderApp({ userId: chat.student.id, url: 'engawa://talk', projectId });
  await screen.findByText(chat.company.name);
  return services;
}

async function openThread() {
  await pressButton(/Aoba Robotics/);
  const messageList = await findMessageList();
  await messageList.findByText(`Message ${MESSAGE_COUNT}`);
  await screen.findByText('Ken Mori · Recruiting lead');
  return messageList;
}

describe('a thread of 10,000 messages', () => {
  it('opens with at most 25 document reads', async () => {
    await openTalk();
    clearRequests();

    await openThread();

    await waitFor(() => expect(summarizeRequests().pendingCount).toBe(0));
    expect(summarizeRequests().readCount).toBeGreaterThan(RECENT_PAGE_SIZE);
    expect(summarizeRequests().readCount).toBeLessThanOrEqual(25);
  });

  it('shows an own message in the first render after the tap', async () => {
    await openTalk();
    const messageList = await openThread();
    await fillField('Message', 'Instant');
    jest.mocked(setDoc).mockReturnValueOnce(new Promise(() => undefined));

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(messageList.getByText('Instant')).toBeOnTheScreen();
  });

  it('re-renders nothing outside the composer for a keystroke', async () => {
    await openTalk();
    await openThread();
    const input = screen.getByLabelText('Message');
    clearRenders();

    fireEvent.changeText(input, 'a');

    expect(input).toHaveDisplayValue('a');
    expect(listRenderedTexts()).toEqual([]);
  });

  it('leaves no listener after going back', async () => {
    await openTalk();
    const talkListenerCount = getListenerCount();
    await openThread();
    expect(getListenerCount()).toBeGreaterThan(talkListenerCount);

    await pressButton('Back');

    await waitFor(() => expect(getListenerCount()).toBe(talkListenerCount));
  });

  it('re-renders at most 3 rows for an incoming message', async () => {
    await openTalk();
    const messageList = await openThread();
    clearRenders();

    const { id } = await createMessage(context, chat.thread, chat.recruiter, { body: 'Message incoming' });
    await handleMessageCreated(context, chat.thread.id, id);
    await messageList.findByText('Message incoming');
    await waitFor(() =>
      expect(screen.getAllByText('Message incoming', { includeHiddenElements: true })).toHaveLength(2),
    );

    expect(listRenderedMessages()).toContain('Message incoming');
    expect(listRenderedMessages().length).toBeLessThanOrEqual(3);
  });
});

describe('scrolling a thread of 10,000 messages', () => {
  async function renderMessageWindow() {
    const services = await openTalk();
    const cursor = { id: 'end', sentAt: chat.thread.createdAt + (MESSAGE_COUNT + 1) * 1_000 };
    const { docs } = await getDocsFromServer(
      buildPageQuery(services.backend.firestore, chat.thread.id, RECENT_PAGE_SIZE, cursor),
    );
    const recentPage = parsePage(docs, RECENT_PAGE_SIZE);
    const queryClient = createQueryClient();
    const HookProviders = ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
    const { result } = renderHook(() => useMessageWindow(chat.thread.id, recentPage), {
      wrapper: HookProviders,
    });

    async function loadPages(direction: 'loadOlder' | 'loadNewer', pageCount: number) {
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        act(() => result.current[direction]());
        await waitFor(() => expect(result.current.isLoading).toBe(false), { interval: 5 });
      }
    }

    const listBodies = () => result.current.messages.map(({ body }) => body);
    return { queryClient, loadPages, listBodies };
  }

  function buildBodies(firstNumber: number, messageCount: number) {
    return range(firstNumber, firstNumber + messageCount).map((number) => `Message ${number}`);
  }

  it('holds 300 messages in memory after going back 5,000', async () => {
    const { queryClient, loadPages, listBodies } = await renderMessageWindow();

    await loadPages('loadOlder', 5_000 / OLDER_PAGE_SIZE);

    expect(listBodies()).toEqual(buildBodies(MESSAGE_COUNT - RECENT_PAGE_SIZE - 5_000 + 1, 300));
    await waitFor(() => expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_LOADED_PAGE_COUNT));
  }, 240_000);

  it('returns to the latest message without a gap', async () => {
    const { loadPages, listBodies } = await renderMessageWindow();
    await loadPages('loadOlder', MAX_LOADED_PAGE_COUNT + 2);

    await loadPages('loadNewer', 2);

    const expectedCount = 300 + RECENT_PAGE_SIZE;
    expect(listBodies()).toEqual(buildBodies(MESSAGE_COUNT - expectedCount + 1, expectedCount));
  });
});
