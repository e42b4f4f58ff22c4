import type {
  NotificationPermission,
  Notifier,
  Reminder,
} from '../../mobile/src/services/notifications/Notifier';
import type { PushRegistrar } from '../../mobile/src/services/notifications/PushRegistrar';
import { generateId } from './builders';

interface FakeNotifierState {
  permission: NotificationPermission;
  /** What the user answers in the system's permission dialog. */
  dialogAnswer: NotificationPermission;
  dialogCount: number;
  settingsOpenCount: number;
  /** The link of the notification whose tap launched the app. */
  launchUrl: string | null;
  badgeCount: number;
  reminders: Reminder[];
  shouldShow: (url: string) => boolean;
}

/** A notification centre in memory. Tests read `state` and call `tapNotification`. */
export function createFakeNotifier(initialState: Partial<FakeNotifierState> = {}) {
  const state: FakeNotifierState = {
    permission: 'granted',
    dialogAnswer: 'granted',
    dialogCount: 0,
    settingsOpenCount: 0,
    launchUrl: null,
    badgeCount: 0,
    reminders: [],
    shouldShow: () => true,
    ...initialState,
  };
  const tapListeners = new Set<(url: string) => void>();
  const updateState = (changes: Partial<FakeNotifierState>) =>
    Promise.resolve(void Object.assign(state, changes));

  const notifier: Notifier = {
    getPermission: () => Promise.resolve(state.permission),
    async requestPermission() {
      await updateState({ permission: state.dialogAnswer, dialogCount: state.dialogCount + 1 });
      return state.permission;
    },
    openSettings: () => updateState({ settingsOpenCount: state.settingsOpenCount + 1 }),
    setForegroundFilter: (shouldShow) => void updateState({ shouldShow }),
    subscribeToTaps(onTap) {
      const { launchUrl } = state;
      state.launchUrl = null;
      if (launchUrl !== null) onTap(launchUrl);
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    setBadgeCount: (badgeCount) => updateState({ badgeCount }),
    replaceReminders: (reminders) => updateState({ reminders }),
    clearAll: () => updateState({ reminders: [], badgeCount: 0 }),
  };
  return {
    ...notifier,
    state,
    tapNotification: (url: string) => tapListeners.forEach((onTap) => onTap(url)),
  };
}

export function createTestPushRegistrar(): PushRegistrar & { token: string } {
  const token = generateId('token');
  return {
    token,
    register: () => Promise.resolve({ token, platform: 'ios' }),
    unregister: () => Promise.resolve(),
  };
}
