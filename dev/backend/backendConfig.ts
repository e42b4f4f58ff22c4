/** One for each worker of Jest or Playwright. Vitest uses the first. */
export const TEST_BACKEND_NAMES = ['test', 'test2', 'test3'] as const;

export type BackendName = 'dev' | (typeof TEST_BACKEND_NAMES)[number];

/** The backends share no port, so tests never touch the data of `npm run dev`. */
const FIRST_PORTS: Record<BackendName, number> = { dev: 14100, test: 14150, test2: 14160, test3: 14170 };
const EXPO_PORT = 8081;

const SERVICE_NAMES = [
  'devServer',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'inspector',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
type ServiceName = (typeof SERVICE_NAMES)[number];

export const LOOPBACK_HOST = '127.0.0.1';

export interface BackendConfig {
  name: BackendName;
  projectId: string;
  /** The address at which clients reach the backend. */
  host: string;
  ports: Record<ServiceName, number>;
}

function getPortOffset(): number {
  return Number(process.env.ENGAWA_PORT_OFFSET ?? 0);
}

export function getExpoPort(): number {
  return EXPO_PORT + getPortOffset();
}

export function getBackendConfig(name: BackendName, host = LOOPBACK_HOST): BackendConfig {
  const portOffset = getPortOffset();
  const portEntries = SERVICE_NAMES.map((serviceName, index) => [
    serviceName,
    FIRST_PORTS[name] + portOffset + index,
  ]);
  return {
    name,
    // The Firebase CLI names its hub locator file, in the shared temporary directory, after the project.
    projectId: `demo-engawa-${name}-${portOffset}`,
    host,
    ports: Object.fromEntries(portEntries) as BackendConfig['ports'],
  };
}

export function getDevServerUrl({ host, ports }: BackendConfig): string {
  return `http://${host}:${ports.devServer}`;
}

export function getListenHost({ host }: BackendConfig): string {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}
