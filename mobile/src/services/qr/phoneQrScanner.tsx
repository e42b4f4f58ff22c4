import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, QrScanner } from './QrScanner';

function CameraPreview({ onScan }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  CameraPreview,
};
