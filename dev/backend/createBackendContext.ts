import { createServerContext, type ServerContext } from '../../functions/src/runtime/ServerContext';
import { type BackendConfig, getDevServerUrl } from './backendConfig';
import { createAdminApp } from './createAdminApp';
import { createDevDependencies } from './createDevDependencies';

/** A context on the backend's own project: its writes run the triggers and reach the app. */
export function createBackendContext(config: BackendConfig): ServerContext {
  return createServerContext(createDevDependencies(createAdminApp(config), getDevServerUrl(config)));
}
