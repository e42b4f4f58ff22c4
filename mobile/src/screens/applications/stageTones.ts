import type { ApplicationStage } from '@engawa/core';
import type { ToneName } from '../../theme/colors';

export const STAGE_TONES: Record<ApplicationStage, ToneName> = {
  submitted: 'neutral',
  reviewing: 'warning',
  interview: 'accent',
  offer: 'success',
  accepted: 'success',
  declined: 'neutral',
  rejected: 'neutral',
  withdrawn: 'neutral',
};
