import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../functions/src/createFunctions';
import { closeConnectionsAfterResponse } from './backend/closeConnectionsAfterResponse';
import { createDevDependencies } from './backend/createDevDependencies';

/** Defined by the bundler, in backend/watchFunctions.ts. */
declare const DEV_SERVER_URL: string;

closeConnectionsAfterResponse();

export = createFunctions(createDevDependencies(initializeApp(), DEV_SERVER_URL));
