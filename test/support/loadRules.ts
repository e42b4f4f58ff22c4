import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { RULES_PATH } from '../../dev/backend/paths';
import { RULES_PROJECT_ID, TEST_BACKEND } from './testBackend';

/** Vitest's global setup. Loading rules resets the coverage report, so it happens once for a run. */
export default async function loadRules() {
  const environment = await initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: {
      host: TEST_BACKEND.host,
      port: TEST_BACKEND.ports.firestore,
      rules: await readFile(RULES_PATH, 'utf8'),
    },
  });
  await environment.cleanup();
}
