import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  dismissBrowserNotification,
  openBrowserNotification,
  useDisplayedNotification,
} from './browserNotifier';

const DISPLAY_DURATION_MS = 5_000;

/** Draws `browserNotifier`'s notification over the app, as a phone would. */
export function NotificationBanner(): ReactElement | null {
  const { notification } = useDisplayedNotification();

  useEffect(() => {
    const timeoutId = setTimeout(dismissBrowserNotification, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  if (notification === null) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}`}
      onPress={() => openBrowserNotification(notification)}
      style={styles.banner}
    >
      <Text numberOfLines={1} style={[styles.text, styles.title]}>
        {notification.title}
      </Text>
      <Text numberOfLines={2} style={styles.text}>
        {notification.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 18,
    backgroundColor: '#2A3042',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  text: { fontSize: 14, lineHeight: 20, color: '#FFFFFF' },
  title: { fontWeight: '700' },
});
