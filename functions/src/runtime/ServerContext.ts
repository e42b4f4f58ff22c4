import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { ObjectStorage } from '../adapters/ObjectStorage';
import type { PushSender } from '../adapters/PushSender';
import type { SmsSender } from '../adapters/SmsSender';

export interface ServerConfig {
  /** Keys the hashes of verification codes, phone numbers and client addresses. */
  hashSecret: string;
  operatorName: string;
  operatorContact: string;
}

/** What an entry point supplies. */
export interface ServerDependencies {
  firebaseApp: App;
  smsSender: SmsSender;
  pushSender: PushSender;
  objectStorage: ObjectStorage;
  config: ServerConfig;
  /** The Secret Manager secrets that every function is given. */
  secretNames: string[];
}

/** All that an operator command has: no adapters and no secrets. */
export interface DatabaseContext {
  firestore: Firestore;
  auth: Auth;
  getNow(): Date;
}

/** The first argument of every handler. */
export type ServerContext = ServerDependencies & DatabaseContext;

/** Cloud Functions by their deployed names. */
export type FunctionTable = Record<string, unknown>;

export function createDatabaseContext(firebaseApp: App): DatabaseContext {
  return { firestore: getFirestore(firebaseApp), auth: getAuth(firebaseApp), getNow: () => new Date() };
}

export function createServerContext(dependencies: ServerDependencies): ServerContext {
  return { ...dependencies, ...createDatabaseContext(dependencies.firebaseApp) };
}
