import { createBackendContext } from '../../dev/backend/createBackendContext';
import { TEST_BACKEND } from './testBackend';

/** The project that the app under test uses. Triggers run on it, and every test file shares its data. */
export const backendContext = createBackendContext(TEST_BACKEND);
