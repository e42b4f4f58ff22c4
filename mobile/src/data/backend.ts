import { FUNCTIONS_REGION } from '@engawa/core';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface BackendSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
}

export function createBackend({ options, persistence, appName }: BackendSettings): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
