import { type DeviceToken, NOTIFICATION_CHANNEL_ID } from '@engawa/core';
import { partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listDeviceTokens } from '../notifications/listDeviceTokens';
import type { PushOptions, PushSender } from './PushSender';

interface GorushSettings {
  /** The gateway's push endpoint, such as `https://push.example.com/api/push`. */
  pushUrl: string;
  /** One of the gateway's `api.auth.tokens`. */
  accessToken: string;
  iosBundleId: string;
  timeoutMs?: number;
}

type PushContent = PushOptions & { title: string; body: string };

/** The action that sends a push waits for it, so this is well below the app's own timeout. */
const DEFAULT_TIMEOUT_MS = 4_000;

const PLATFORM_CODES = { ios: 1, android: 2 };

/** Gorush relays only the error's text: APNs's reason, or one of FCM's two messages for UNREGISTERED. */
const UNREGISTERED_ERRORS = ['Unregistered', 'NotRegistered', 'Requested entity was not found.'];

/** `logs` lists the failures, and only with `core.sync: true`. It masks tokens unless `log.hide_token: false`. */
const responseSchema = z.object({
  logs: z.array(z.object({ token: z.string(), error: z.string() })).nullable(),
});

function buildGorushNotification(
  { token, platform }: DeviceToken,
  { title, body, url, badgeCount }: PushContent,
  iosBundleId: string,
): Record<string, unknown> {
  // On Android, `topic` would name an FCM topic and broadcast the message to its subscribers.
  const platformFields =
    platform === 'ios'
      ? { topic: iosBundleId, push_type: 'alert', badge: badgeCount, 'thread-id': url }
      : { android: { notification: { channel_id: NOTIFICATION_CHANNEL_ID } } };
  return {
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    // expo-notifications reads a remote notification's data from its `body` key.
    data: { body: { url } },
    ...platformFields,
  };
}

/** Sends through a self-hosted Gorush gateway, and deletes the tokens that it reports as unregistered. */
export function createGorushPushSender(
  firestore: Firestore,
  { pushUrl, accessToken, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS }: GorushSettings,
): PushSender {
  return {
    async send(userId, title, body, options) {
      const devices = await listDeviceTokens(firestore, userId);
      if (devices.length === 0) return;

      const notifications = devices.map((device) =>
        buildGorushNotification(device, { title, body, ...options }, iosBundleId),
      );
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`Gorush responded with status ${response.status}, expected 200`);

      const [unregistrations, failures] = partition(
        responseSchema.parse(await response.json()).logs ?? [],
        ({ error }) => UNREGISTERED_ERRORS.includes(error),
      );
      await Promise.all(
        devices
          .filter((device) => unregistrations.some(({ token }) => token === device.token))
          .map(({ token }) => firestore.doc(`deviceTokens/${token}`).delete()),
      );
      if (failures.length > 0) {
        throw new Error(`Gorush reported delivery errors: ${failures.map(({ error }) => error).join(', ')}`);
      }
    },
  };
}
