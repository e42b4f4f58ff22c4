import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { SPACING } from '../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';
import { useRefreshControl } from './useRefreshControl';
import { useSnackbarClearance } from './useSnackbarClearance';

// Leaves room under the focused field for its error message and character counter.
const FOCUSED_FIELD_CLEARANCE = 48;

interface ScreenProps extends Omit<ScreenHeaderProps, 'children'> {
  children: ReactNode;
  /** Replaces the default header; null removes it. */
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False gives an unpadded flex container, for content that scrolls by itself. */
  isScrollable?: boolean;
  /** False lets the content extend under the status bar; the screen then places OfflineBanner itself. */
  hasTopInset?: boolean;
  onRefresh?: () => unknown;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTopInset = true,
  onRefresh,
  scrollViewRef,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const tabBarHeight = use(BottomTabBarHeightContext);
  useSnackbarClearance(footerHeight + (tabBarHeight ? tabBarHeight - insets.bottom : 0));
  // On a tab screen the tab bar already covers the bottom inset.
  const bottomInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Scrollable content makes its own room for the keyboard; other content is resized.
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
        {hasTopInset && <OfflineBanner />}
        {hasTopInset && <StorageBanner />}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: bottomInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
