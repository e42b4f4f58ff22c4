import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../theme/tokens';

export interface FlexLayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}: FlexLayoutProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : undefined,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
