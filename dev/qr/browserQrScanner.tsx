import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../mobile/src/components/TextField';
import type { CameraPreviewProps, QrScanner } from '../../mobile/src/services/qr/QrScanner';
import { DARK_COLORS } from '../../mobile/src/theme/colors';
import { SPACING } from '../../mobile/src/theme/tokens';
import { ColorsContext } from '../../mobile/src/theme/useColors';

function CameraPreview({ onScan }: CameraPreviewProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <ColorsContext value={DARK_COLORS}>
      <View style={styles.preview}>
        <TextField
          label="Scanned text"
          placeholder="Paste a link and press Enter"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => onScan(text)}
        />
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({ preview: { ...StyleSheet.absoluteFill, padding: SPACING.lg } });

async function isCameraAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
}

/** expo-camera's browser scanner loads its decoder from a CDN. */
export const browserQrScanner: QrScanner = {
  requestPermission: isCameraAllowed,
  hasPermission: isCameraAllowed,
  CameraPreview,
};
