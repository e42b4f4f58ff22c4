import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        style={[styles.input, props.value !== '' && styles.inputBeforeClear]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 40,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  inputBeforeClear: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
