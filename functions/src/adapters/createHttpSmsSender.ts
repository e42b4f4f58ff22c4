import type { SmsSender } from './SmsSender';

interface SmsGatewaySettings {
  gatewayUrl: string;
  accessToken: string;
  timeoutMs?: number;
}

/** Below the app's own timeout, so that the user is told that the text message failed. */
const DEFAULT_TIMEOUT_MS = 8_000;

/** Posts `{ to, text }` as JSON to the operator's gateway, which answers 2xx once it accepts the message. */
export function createHttpSmsSender({
  gatewayUrl,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmsGatewaySettings): SmsSender {
  return {
    async send(phone, text) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
        body: JSON.stringify({ to: phone, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The response body is left out of the error, because it may quote the number or the code.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}, expected 2xx`);
    },
  };
}
