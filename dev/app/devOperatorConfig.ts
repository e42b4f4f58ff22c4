import type { OperatorConfig } from '../../mobile/src/services/Services';

export const DEV_OPERATOR_CONFIG: OperatorConfig = {
  operatorName: 'Engawa',
  operatorContact: 'support@engawa.example',
  webUrl: 'https://engawa.example',
};
