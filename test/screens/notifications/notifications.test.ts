import { buildThreadUrl } from '@engawa/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listDeviceTokens } from '../../../functions/src/notifications/listDeviceTokens';
import { logOut } from '../../../mobile/src/data/auth/authActions';
import { requestConfirmation } from '../../../mobile/src/stores/feedbackStore';
import { findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createThread } from '../../support/creators';
import { createOffer, createParties } from '../../support/interests';
import { setIsOnline } from '../../support/mocks/netInfo';
import { createFakeNotifier } from '../../support/notifications';
import { openUrl, renderApp } from '../../support/renderApp';

async function renderStudentApp(notifierState: Parameters<typeof createFakeNotifier>[0] = {}) {
  const parties = await createParties(backendContext);
  const notifier = createFakeNotifier(notifierState);
  const services = await renderApp({ userId: parties.student.id, services: { notifier } });
  await findSelectedTab(/^Search/);

  const { firestore } = backendContext;
  const waitForTokenCount = (expectedCount: number) =>
    waitFor(async () =>
      expect(await listDeviceTokens(firestore, parties.student.id)).toHaveLength(expectedCount),
    );
  const waitForSettings = (expectedSettings: object) =>
    waitFor(async () =>
      expect((await firestore.doc(`userSettings/${parties.student.id}`).get()).data()).toMatchObject(
        expectedSettings,
      ),
    );
  return { parties, notifier, services, waitForTokenCount, waitForSettings };
}

describe('the device', () => {
  it('is unregistered by a logout', async () => {
    const { services, waitForTokenCount } = await renderStudentApp();
    await waitForTokenCount(1);

    await logOut(services);

    await waitForTokenCount(0);
  });

  it('is unregistered on reconnecting after an offline logout', async () => {
    const { services, waitForTokenCount } = await renderStudentApp();
    await waitForTokenCount(1);
    setIsOnline(false);
    await logOut(services);
    await screen.findByRole('button', { name: 'Try it' });

    setIsOnline(true);

    await waitForTokenCount(0);
  });

  it("tells the server the app's language", async () => {
    const { waitForSettings } = await renderStudentApp();

    await waitForSettings({ language: 'en' });
  });

  it('shows a pending offer on the app icon', async () => {
    const { parties, notifier } = await renderStudentApp();

    await createOffer(backendContext, parties);

    await waitFor(() => expect(notifier.state.badgeCount).toBe(1));
  });
});

describe('the permission', () => {
  it('is requested after the first Want to talk, not at launch', async () => {
    const { parties, notifier, waitForTokenCount } = await renderStudentApp({ permission: 'undetermined' });
    openUrl(`engawa://companies/${parties.company.id}/want-to-talk`);
    await screen.findByLabelText('Message');
    expect(notifier.state.dialogCount).toBe(0);

    await pressButton('Send');

    await waitForTokenCount(1);
    expect(notifier.state.dialogCount).toBe(1);
  });

  it('is not needed for the badges on the Offers and Talk tabs', async () => {
    const { parties } = await renderStudentApp({ permission: 'denied' });

    await createOffer(backendContext, parties);
    await createThread(backendContext, parties, { studentUnreadCount: 2 });

    expect(await screen.findByLabelText('Offers, 1')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Talk, 2')).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it('opens its screen when it is tapped', async () => {
    const { notifier } = await renderStudentApp();

    act(() => notifier.tapNotification('engawa://offers?segment=offer'));

    expect(await findSelectedTab(/^Offers/)).toBeOnTheScreen();
  });

  it('closes an open sheet when it is tapped', async () => {
    const { notifier } = await renderStudentApp();
    await pressButton('Industry');
    await screen.findByRole('radio', { name: 'IT' });

    act(() => notifier.tapNotification('engawa://applications'));

    await screen.findByText('No applications yet');
    expect(screen.queryByText('Manufacturing', { includeHiddenElements: true })).toBeNull();
  });

  it('cancels an open confirmation when it is tapped', async () => {
    const { notifier } = await renderStudentApp();
    const confirmation = requestConfirmation({ title: 'Title', message: 'Message', confirmLabel: 'Confirm' });

    act(() => notifier.tapNotification('engawa://offers?segment=offer'));

    expect(await confirmation).toBe(false);
  });

  it('returns to the tabs instead of stacking them again when it is tapped on another screen', async () => {
    const { notifier } = await renderStudentApp();
    await pressButton('Bookmarks');
    await screen.findByText('No bookmarked companies');

    act(() => notifier.tapNotification('engawa://offers?segment=offer'));

    await findSelectedTab(/^Offers/);
    expect(screen.queryByText('No bookmarked companies', { includeHiddenElements: true })).toBeNull();
  });

  it('leaves the screen as it is when its link has no route', async () => {
    const { notifier } = await renderStudentApp();

    act(() => notifier.tapNotification('engawa://applicants/unknown'));

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });

  it('is hidden only for the thread that is open', async () => {
    const { parties, notifier } = await renderStudentApp();
    const threadUrl = buildThreadUrl((await createThread(backendContext, parties)).id);

    openUrl(threadUrl);
    await screen.findByLabelText('Message');

    expect([threadUrl, buildThreadUrl('other_thread')].map(notifier.state.shouldShow)).toEqual([false, true]);
  });
});

describe('notification settings', () => {
  it('mutes the kind whose switch is turned off', async () => {
    const { waitForSettings } = await renderStudentApp();
    openUrl('engawa://notification-settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Messages', checked: true }));

    await waitForSettings({ mutedKinds: ['message'] });
    expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  });

  it("leads to the system's settings when permission is denied", async () => {
    const { notifier } = await renderStudentApp({ permission: 'denied' });
    openUrl('engawa://notification-settings');

    await pressButton('Open settings');

    expect(notifier.state.settingsOpenCount).toBe(1);
  });

  it("lists a recruiter's own kinds", async () => {
    const { recruiter } = await createParties(backendContext);

    await renderApp({ userId: recruiter.id, url: 'engawa://notification-settings' });

    expect(await screen.findByRole('switch', { name: 'Want to talk' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Offers' })).toBeNull();
  });
});
