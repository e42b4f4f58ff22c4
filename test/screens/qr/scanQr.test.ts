import { buildQrUrl } from '@engawa/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: (props: object) => require('react').createElement('CameraView', { ...props, testID: 'camera' }),
}));

const openUrlSpy = jest.spyOn(Linking, 'openURL');

beforeEach(() => openUrlSpy.mockReset().mockResolvedValue(true));

async function openScanner({ isGranted = true } = {}) {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: isGranted });
  const student = await createStudent(backendContext);
  const services = await renderApp({ userId: student.id, url: 'engawa://resume' });
  await pressButton('Scan a QR code');
  return services;
}

it('opens an Engawa code once although the camera reports it repeatedly', async () => {
  const data = buildQrUrl((await openScanner()).config.webUrl, 'token');
  const camera = await screen.findByTestId('camera');

  fireEvent(camera, 'barcodeScanned', { data });
  fireEvent(camera, 'barcodeScanned', { data });

  await waitFor(() => expect(screen.queryByTestId('camera')).toBeNull());
  expect(openUrlSpy.mock.calls).toEqual([[data]]);
});

it('says that another code is not an Engawa code, and does not open it', async () => {
  await openScanner();

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: 'https://other.example/q/token' });

  expect(await screen.findByText(/isn't an Engawa code/)).toBeOnTheScreen();
  expect(openUrlSpy).not.toHaveBeenCalled();
});

it('starts the camera on return from Settings, where the permission was granted', async () => {
  await openScanner({ isGranted: false });
  await screen.findByRole('button', { name: 'Open Settings' });
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  act(() => listener('active'));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
