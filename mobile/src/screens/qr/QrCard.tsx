import type { StudentProfile } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column } from '../../components/Column';
import { Pattern } from '../../components/Pattern';
import { Text } from '../../components/Text';
import { BRAND_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ColorsContext } from '../../theme/useColors';

/** With the paddings around it, this fits a screen that is 320 wide. */
const QR_SIZE = 192;

/** Dark on white in both colour schemes, because some scanners cannot read an inverted code. */
export function QrCard({ profile, qrUrl }: { profile: StudentProfile; qrUrl: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Pattern name="seigaiha" color={profile.visible ? BRAND_COLORS.indigo : LIGHT_COLORS.muted} />
      <ColorsContext value={LIGHT_COLORS}>
        <Column align="center" gap="lg" style={styles.card}>
          <View
            accessible
            role="img"
            aria-label={t('qr.codeLabel')}
            style={!profile.visible && styles.inactiveCode}
          >
            <QRCode
              value={qrUrl}
              size={QR_SIZE}
              color={LIGHT_COLORS.text}
              backgroundColor={LIGHT_COLORS.card}
            />
          </View>
          <Column>
            <Text variant="heading" align="center">
              {profile.fullName}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {profile.school}
            </Text>
          </Column>
        </Column>
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  card: {
    width: QR_SIZE + 2 * SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.card,
  },
  inactiveCode: { opacity: 0.2 },
});
