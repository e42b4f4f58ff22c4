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

/** As on both platforms, large styles grow less than body text, and stay larger than it at 200 %. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = { display: 1.5, title: 1.75 };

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
