import { getBackendConfig, getDevServerUrl } from '../../dev/backend/backendConfig';
import { createDevServerClient } from '../../dev/server/devServerClient';

export const TEST_BACKEND = getBackendConfig('test');

/** No trigger watches this project, and the emulator keeps its rule coverage report for the whole run. */
export const RULES_PROJECT_ID = 'demo-engawa-rules';

export const devServer = createDevServerClient(getDevServerUrl(TEST_BACKEND));

/** The code in the latest SMS to `phone` (E.164), or undefined before one arrives. */
export async function readVerificationCode(phone: string) {
  const records = await devServer.listSms();
  return records.findLast((record) => record.phone === phone)?.text.match(/\d{6}/)?.[0];
}
