import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBrandStyle, LIGHT_COLORS } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { useColors } from '../theme/useColors';
import { NameInitial } from './NameInitial';
import { RemoteImage } from './RemoteImage';

const RING_WIDTH = 3;
const RADIUS_RATIO = 0.26;

interface CompanyLogoProps {
  companyId: string;
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** Separates the logo from a cover that it overlaps. The ring is drawn outside `size`. */
  hasRing?: boolean;
}

export function CompanyLogo({
  companyId,
  name,
  imageUrl,
  size = 44,
  hasRing = false,
}: CompanyLogoProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const borderRadius = size * RADIUS_RATIO;
  const logo = (
    <View
      aria-hidden
      style={[
        styles.logo,
        { width: size, height: size, borderRadius, backgroundColor: getBrandStyle(companyId).color },
      ]}
    >
      <RemoteImage
        url={imageUrl}
        style={styles.image}
        fallback={<NameInitial name={name} color={colors.onBrand} containerSize={size} />}
      />
    </View>
  );
  return hasRing ? (
    <View style={[styles.ring, { borderRadius: borderRadius + RING_WIDTH }]}>{logo}</View>
  ) : (
    logo
  );
}

const useStyles = createStyleHook((colors) => ({
  // A logo with transparency is drawn for a white page.
  image: { ...StyleSheet.absoluteFill, backgroundColor: LIGHT_COLORS.background },
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { alignSelf: 'flex-start', padding: RING_WIDTH, backgroundColor: colors.card },
}));
