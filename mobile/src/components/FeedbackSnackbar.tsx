import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMaxBottomBarHeight } from '../stores/bottomBarStore';
import { dismissSnackbar, useFeedbackStore, type SnackbarMessage } from '../stores/feedbackStore';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const PRESENTATIONS = {
  success: { icon: 'checkmark-circle', tone: 'success', durationMs: 3000 },
  failure: { icon: 'alert-circle', tone: 'danger', durationMs: 7000 },
} as const;

export function FeedbackSnackbar({ snackbar }: { snackbar: SnackbarMessage }): ReactElement {
  const { kind, message, action } = snackbar;
  const inverseColors = useColors().isDark ? LIGHT_COLORS : DARK_COLORS;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomInset = useSafeAreaInsets().bottom;
  const bottomBarHeight = useMaxBottomBarHeight();
  const isMotionReduced = useReducedMotion();
  const { icon, tone, durationMs } = PRESENTATIONS[kind];

  // Paper marks the snackbar as a live region, which VoiceOver ignores.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function handleDismiss(): void {
    // Paper calls onDismiss after the action, which may already have shown the next snackbar.
    if (useFeedbackStore.getState().snackbar === snackbar) dismissSnackbar();
  }

  return (
    <Snackbar
      visible
      duration={durationMs}
      onDismiss={handleDismiss}
      action={
        action && {
          label: action.label,
          onPress: () => action.onPress(),
          labelStyle: TYPOGRAPHY.label,
          contentStyle: styles.action,
        }
      }
      // PaperProvider ignores Reduce Motion when it is given a theme.
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={{ paddingBottom: Math.max(keyboardHeight, bottomInset) + bottomBarHeight }}
      style={styles.snackbar}
    >
      <Row gap="sm">
        <Icon name={icon} color={inverseColors.tones[tone].foreground} />
        <Text variant="label" style={{ color: inverseColors.text }}>
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.button },
  action: { minHeight: MIN_TOUCH_SIZE },
});
