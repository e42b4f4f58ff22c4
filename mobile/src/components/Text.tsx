import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { getTextColor, type TextColorName } from '../theme/colors';
import { FONT_WEIGHTS, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: TextColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      // Avoids a last line of one word or character.
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        // Without flexShrink, text in a row overflows instead of wrapping.
        { color: getTextColor(colors, color), textAlign: align, flexShrink: 1 },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
    />
  );
}
