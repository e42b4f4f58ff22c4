import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface DevBarButtonProps {
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
}

export function DevBarButton({ label, onPress, isHighlighted }: DevBarButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, isHighlighted && styles.highlighted, pressed && styles.pressed]}
    >
      <Text numberOfLines={2} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 16,
    backgroundColor: '#33363d',
  },
  highlighted: { backgroundColor: '#1d5fc2' },
  pressed: { opacity: 0.6 },
  label: { color: '#ffffff', fontSize: 12, lineHeight: 14, textAlign: 'center' },
});
