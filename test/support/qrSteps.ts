import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { pressButton } from './appSteps';

/** The text that the code on the Show QR screen encodes. */
export function readQrCode(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

/** From the Résumé tab. Returns the URL that a scan of the code opens. */
export async function showQrCode() {
  await pressButton('Show QR');
  await screen.findByLabelText('QR code that opens your photos and videos');
  return readQrCode();
}
