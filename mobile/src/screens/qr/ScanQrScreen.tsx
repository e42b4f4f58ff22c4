import { isQrUrl } from '@engawa/core';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../data/useAction';
import type { ScreenProps } from '../../navigation/rootParams';
import { useServices } from '../../services/useServices';
import { DARK_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useCameraPermission } from './useCameraPermission';

export function ScanQrScreen({ navigation }: ScreenProps<'ScanQr'>): ReactElement {
  const { t } = useTranslation();
  const { config, qrScanner } = useServices();
  const isPermissionGranted = useCameraPermission();
  const [isForeignCode, setIsForeignCode] = useState(false);
  const lastScannedTextRef = useRef<string>(null);
  const openPage = useAction((url: string) => Linking.openURL(url), { onSuccess: () => navigation.goBack() });

  function handleScan(text: string): void {
    if (text === lastScannedTextRef.current) return;
    lastScannedTextRef.current = text;
    const isEngawaCode = isQrUrl(config.webUrl, text);
    setIsForeignCode(!isEngawaCode);
    if (isEngawaCode) openPage.run(text);
  }

  if (isPermissionGranted === false) {
    return (
      <Screen title={t('qr.scan.title')}>
        <EmptyState
          icon="camera"
          tone="neutral"
          title={t('media.cameraDenied.title')}
          message={t('qr.scan.deniedMessage')}
          action={{ label: t('media.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('qr.scan.title')} isScrollable={false} contentStyle={styles.content}>
      <View style={styles.viewfinder}>
        {isPermissionGranted && <qrScanner.CameraPreview onScan={handleScan} />}
        <View style={styles.target} />
      </View>
      {isForeignCode ? (
        <Notice tone="danger" icon="alert-circle" message={t('qr.scan.foreignCode')} />
      ) : (
        <Notice tone="accent" icon="qr-code-outline" message={t('qr.scan.instruction')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.card,
  },
  target: {
    width: '66%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    borderColor: DARK_COLORS.onBrand,
    pointerEvents: 'none',
  },
});
