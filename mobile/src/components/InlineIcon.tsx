import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends ComponentProps<typeof Icon> {
  /** At normal text size. */
  size: number;
  /** The line height of the text beside it, which centres the icon on the first line of a top-aligned row. */
  lineHeight?: number;
}

/** An icon beside text, which grows with the text size setting. */
export function InlineIcon({ size, lineHeight = 0, ...iconProps }: InlineIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ minHeight: lineHeight * fontScale, justifyContent: 'center' }}>
      <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}
