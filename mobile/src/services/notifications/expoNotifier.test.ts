import * as Notifications from 'expo-notifications';
import { expoNotifier } from './expoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.mocked(Notifications);

function buildNotification(url: string) {
  return { request: { content: { data: { url } } } } as unknown as Notifications.Notification;
}

describe('expoNotifier', () => {
  it.each([
    { granted: true, canAskAgain: true, expectedPermission: 'granted' },
    { granted: false, canAskAgain: true, expectedPermission: 'undetermined' },
    { granted: false, canAskAgain: false, expectedPermission: 'denied' },
  ])(
    'reports $expectedPermission for granted $granted and canAskAgain $canAskAgain',
    async ({ expectedPermission, ...status }) => {
      mocks.getPermissionsAsync.mockResolvedValue(status as Notifications.NotificationPermissionsStatus);

      expect(await expoNotifier.getPermission()).toBe(expectedPermission);
    },
  );

  it('reports the tap that launched the app, and clears it', () => {
    const onTap = jest.fn();
    mocks.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: 'default',
      notification: buildNotification('engawa://offers'),
    });

    expoNotifier.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['engawa://offers']]);
    expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('neither shows nor sounds a notification that the filter rejects', async () => {
    expoNotifier.setForegroundFilter((url) => url !== 'engawa://threads/open');
    const [handler] = mocks.setNotificationHandler.mock.lastCall!;

    expect(await handler!.handleNotification(buildNotification('engawa://threads/open'))).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  });

  it('keeps only the reminders of the later of two overlapping calls', async () => {
    const scheduledIds: unknown[] = [];
    mocks.cancelAllScheduledNotificationsAsync.mockImplementation(() =>
      Promise.resolve(void scheduledIds.splice(0)),
    );
    mocks.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
      Promise.resolve(String(scheduledIds.push(identifier))),
    );
    const reminder = { title: 'Meeting', body: 'Soon', url: 'engawa://talk', fireAt: 1 };

    await Promise.all(['earlier', 'later'].map((id) => expoNotifier.replaceReminders([{ ...reminder, id }])));

    expect(scheduledIds).toEqual(['later']);
  });
});
