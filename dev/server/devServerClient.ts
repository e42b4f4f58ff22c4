import type { PushOptions } from '../../functions/src/adapters/PushSender';
import type { StoredObject } from '../../functions/src/adapters/ObjectStorage';

export interface SmsRecord {
  phone: string;
  text: string;
}

export interface PushRecord extends PushOptions {
  userId: string;
  title: string;
  body: string;
}

/** The request that a signed URL permits. */
export type ObjectRequest =
  { method: 'GET'; key: string } | { method: 'PUT'; key: string; contentType: string; sizeBytes: number };

export const FAULT_MODES = ['normal', 'slow', 'failing'] as const;
export type Faults = Record<'sms' | 'push' | 'storage', (typeof FAULT_MODES)[number]>;

export interface DevServerClient {
  baseUrl: string;
  recordSms: (record: SmsRecord) => Promise<void>;
  /** Oldest first. */
  listSms: () => Promise<SmsRecord[]>;
  recordPush: (record: PushRecord) => Promise<void>;
  /** Oldest first. */
  listPushes: (userId: string) => Promise<PushRecord[]>;
  signUrl: (request: ObjectRequest, lifetimeSeconds: number) => Promise<string>;
  listObjects: (keyPrefix: string) => Promise<StoredObject[]>;
  deleteObject: (key: string) => Promise<void>;
  getFaults: () => Promise<Faults>;
  setFaults: (faults: Partial<Faults>) => Promise<void>;
  createCustomToken: (userId: string) => Promise<string>;
  /** Prints A4 pages. The HTML can use Roboto and Noto Sans JP, and must embed its images as data URLs. */
  printPdf: (html: string) => Promise<ArrayBuffer>;
}

export function createDevServerClient(baseUrl: string): DevServerClient {
  async function send(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(baseUrl + path, { method, body: body && JSON.stringify(body) });
    if (!response.ok) throw new Error(`dev server answered ${method} ${path} with status ${response.status}`);
    return response;
  }

  async function requestJson<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    const response = await send(method, path, body);
    return (await response.json()) as Result;
  }

  return {
    baseUrl,
    recordSms: (record) => requestJson('POST', '/sms', record),
    listSms: () => requestJson('GET', '/sms'),
    recordPush: (record) => requestJson('POST', '/pushes', record),
    listPushes: (userId) => requestJson('GET', `/pushes/${userId}`),
    signUrl: (request, lifetimeSeconds) => requestJson('POST', '/storage/urls', { request, lifetimeSeconds }),
    listObjects: (keyPrefix) =>
      requestJson('GET', `/storage/objects?prefix=${encodeURIComponent(keyPrefix)}`),
    deleteObject: (key) => requestJson('DELETE', `/storage/objects/${key}`),
    getFaults: () => requestJson('GET', '/faults'),
    setFaults: (faults) => requestJson('PATCH', '/faults', faults),
    createCustomToken: (userId) => requestJson('POST', `/custom-tokens/${userId}`),
    printPdf: async (html) => (await send('POST', '/pdf', { html })).arrayBuffer(),
  };
}
