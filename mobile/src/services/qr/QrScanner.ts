import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  /** Shows the system's prompt only while the user has not decided. */
  requestPermission(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
