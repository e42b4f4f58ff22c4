import type { CallableName } from '@engawa/core';
import * as firestore from 'firebase/firestore';

/** A callable by its name, or any Firestore transaction. */
export type WriteChannel = CallableName | 'transaction';
type Fault = 'request_lost' | 'response_lost' | 'status_503';

const realFetch = globalThis.fetch;
const realRunTransaction = jest.requireActual<typeof firestore>('firebase/firestore').runTransaction;

export function clearFault() {
  globalThis.fetch = realFetch;
  jest.mocked(firestore.runTransaction).mockImplementation(realRunTransaction);
}

beforeEach(clearFault);

/**
 * Fails every request on `channel` until `clearFault`, and returns a mock that is called at each failure.
 * The test file must mock `runTransaction` of `firebase/firestore`.
 */
export function injectFault(channel: WriteChannel, fault: Fault) {
  const onFailure = jest.fn();
  clearFault();
  if (channel === 'transaction') {
    jest.mocked(firestore.runTransaction).mockImplementation(async (...parameters) => {
      if (fault === 'response_lost') await realRunTransaction(...parameters);
      onFailure();
      throw Object.assign(new Error('Connection failed'), { code: 'unavailable' });
    });
    return onFailure;
  }
  globalThis.fetch = async (url, options) => {
    if (typeof url !== 'string' || !url.endsWith(`/${channel}`)) return realFetch(url, options);
    if (fault === 'response_lost') await realFetch(url, options);
    onFailure();
    if (fault === 'status_503') return new Response('Service Unavailable', { status: 503 });
    throw new TypeError('Network request failed');
  };
  return onFailure;
}
