import { CODE_LENGTH, extractDigits } from '@engawa/core';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';

interface CodeInputProps {
  digits: string;
  onChange: (digits: string) => void;
}

/** One invisible input over the cells, so that paste and SMS autofill work as in any field. */
export function CodeInput({ digits, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {range(CODE_LENGTH).map((index) => (
          <View key={index} style={[styles.cell, index === digits.length && styles.activeCell]}>
            <Text variant="display" weight="medium" maxFontSizeMultiplier={1.3}>
              {digits[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={digits}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.background },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.surface },
}));
