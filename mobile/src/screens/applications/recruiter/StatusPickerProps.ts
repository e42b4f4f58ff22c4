import type { ApplicationStatus } from '@engawa/core';
import type { ReactNode } from 'react';
import type { SelectOption } from '../../../components/OptionSheet';

export interface StatusPickerProps {
  label: string;
  status: ApplicationStatus;
  /** Includes `status`. */
  options: SelectOption<ApplicationStatus>[];
  isDisabled: boolean;
  onChange: (status: ApplicationStatus) => void;
  /** What is shown while the picker is closed. */
  children: ReactNode;
}
