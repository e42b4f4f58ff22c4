import { getBackendConfig, getDevServerUrl, TEST_BACKEND_NAMES } from '../../dev/backend/backendConfig';
import { createDevServerClient } from '../../dev/server/devServerClient';

// Workers do not share a backend: in the Firestore emulator, a listener that closes can fail another's write.
const workerIndex = Number(process.env.TEST_PARALLEL_INDEX ?? Number(process.env.JEST_WORKER_ID ?? 1) - 1);

export const TEST_BACKEND = getBackendConfig(TEST_BACKEND_NAMES[workerIndex]!);

/** No trigger watches this project, and the emulator keeps its rule coverage report for the whole run. */
export const RULES_PROJECT_ID = 'demo-engawa-rules';

export const devServer = createDevServerClient(getDevServerUrl(TEST_BACKEND));

/** The code in the latest SMS to `phone` (E.164), or undefined before one arrives. */
export async function readVerificationCode(phone: string) {
  const records = await devServer.listSms();
  return records.findLast((record) => record.phone === phone)?.text.match(/\d{6}/)?.[0];
}
