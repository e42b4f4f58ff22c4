import { requestCode } from '@engawa/functions/src/auth/requestCode';
import { buildCaller, type TestContext } from './createTestContext';

/** Requests a code for `phone` and returns it as the SMS shows it. */
export async function receiveCode(context: TestContext, phone: string) {
  await requestCode(context, buildCaller(null), { phone, language: 'en' });
  return context.sentSms.at(-1)!.text.match(/\d{6}/)![0];
}

export function advanceClock(context: TestContext, durationMs: number) {
  context.setNow(context.getNow().getTime() + durationMs);
}

/** The user ID that a custom token signs in as. */
export function readTokenUserId(customToken: string): string {
  return JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid;
}
