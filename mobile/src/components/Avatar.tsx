import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAvatarTone, LIGHT_COLORS } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { NameInitial } from './NameInitial';
import { RemoteImage } from './RemoteImage';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

export function Avatar({ name, imageUrl, size = 44 }: AvatarProps): ReactElement {
  const colors = useColors();
  // A dark drawing with transparency needs a light background in both schemes.
  const tone = (imageUrl ? LIGHT_COLORS : colors).tones[getAvatarTone(name)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tone.background }]}
    >
      <RemoteImage
        url={imageUrl}
        fallback={<NameInitial name={name} color={tone.foreground} containerSize={size} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
