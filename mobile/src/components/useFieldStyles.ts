import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';

/** The box shared by every form control. */
export const useFieldStyles = createStyleHook((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.tones.danger.foreground },
  disabled: { opacity: 0.6 },
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  text: { fontSize: 16, color: colors.text },
  multiline: { minHeight: 132, lineHeight: 24, textAlignVertical: 'top' },
}));
