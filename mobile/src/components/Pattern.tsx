import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Rect, Pattern as SvgPattern } from 'react-native-svg';
import type { PatternName } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface PatternTile {
  width: number;
  height: number;
  renderShapes: (color: string, inkColor: string) => ReactElement;
}

// In painting order: each row of waves covers the lower part of the row above it.
const WAVE_CENTERS = [
  [0, 0],
  [48, 0],
  [24, 12],
  [0, 24],
  [48, 24],
  [24, 36],
] as const;
const WAVE_RADII = [23.4, 17.5, 11.5, 5.5];
const RING_CENTERS = [
  [0, 0],
  [44, 0],
  [22, 22],
  [0, 44],
  [44, 44],
] as const;

const TILES: Record<PatternName, PatternTile> = {
  seigaiha: {
    width: 48,
    height: 24,
    renderShapes: (color, inkColor) => (
      <G fill={color} stroke={inkColor} strokeOpacity={0.28} strokeWidth={1.2}>
        {WAVE_CENTERS.flatMap(([x, y]) =>
          WAVE_RADII.map((radius) => <Circle key={`${x},${y},${radius}`} cx={x} cy={y} r={radius} />),
        )}
      </G>
    ),
  },
  shippo: {
    width: 44,
    height: 44,
    renderShapes: (_color, inkColor) => (
      <G fill="none" stroke={inkColor} strokeOpacity={0.28} strokeWidth={1.2}>
        {RING_CENTERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={22} />
        ))}
      </G>
    ),
  },
  uroko: {
    width: 36,
    height: 64,
    renderShapes: (_color, inkColor) => (
      <Path d="M18 0 36 32H0ZM0 32 18 64H0ZM36 32V64H18Z" fill={inkColor} fillOpacity={0.13} />
    ),
  },
  ichimatsu: {
    width: 48,
    height: 48,
    renderShapes: (_color, inkColor) => (
      <Path d="M0 0H24V24H0ZM24 24H48V48H24Z" fill={inkColor} fillOpacity={0.11} />
    ),
  },
};

interface PatternProps {
  name: PatternName;
  color: string;
}

/** Fills its parent, behind later siblings. A rounded parent needs `overflow: 'hidden'`. */
export const Pattern = memo(function Pattern({ name, color }: PatternProps): ReactElement {
  const patternId = useId();
  const colors = useColors();
  const { width, height, renderShapes } = TILES[name];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: color, pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <SvgPattern id={patternId} width={width} height={height} patternUnits="userSpaceOnUse">
            {renderShapes(color, colors.onBrand)}
          </SvgPattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
