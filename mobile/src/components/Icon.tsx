import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { getTextColor, isTextColorName, type TextColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: GlyphName;
  size?: number;
  /** A semantic colour name, or a colour value from the theme. */
  color?: TextColorName | (string & {});
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  const colorValue = isTextColorName(colors, color) ? getTextColor(colors, color) : color;
  return <Ionicons aria-hidden name={name} size={size} color={colorValue} />;
}
