import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable {...pressableProps} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
