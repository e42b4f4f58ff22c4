import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/useColors';

// The speech bubble of assets/icon.svg.
const BUBBLE_PATH = 'M52 4a44 44 0 1 1-20.6 82.9L9.5 94.6a3.2 3.2 0 0 1-4.1-4.1l7.7-21.9A44 44 0 0 1 52 4Z';

export function LogoMark({ size = 22 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={BUBBLE_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
}
