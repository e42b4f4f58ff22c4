import { FUNCTIONS_REGION } from '@engawa/core';
import type { OperatorConfig } from '../../mobile/src/services/Services';
import type { BackendConfig } from './backendConfig';

export const DEV_OPERATOR = { operatorName: 'Engawa', operatorContact: 'support@engawa.example' };

/** The Functions emulator serves the public pages, each under its function's name. */
export function buildOperatorConfig({ host, ports, projectId }: BackendConfig): OperatorConfig {
  return { ...DEV_OPERATOR, webUrl: `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}` };
}
