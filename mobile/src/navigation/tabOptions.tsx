import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { FONT_WEIGHTS, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const TAB_BAR_HEIGHT = 54;
const TAB_LABEL_MAX_WIDTH = 80;
const MAX_BADGE_COUNT = 99;

type TabIconName =
  | 'search'
  | 'mail'
  | 'chatbubbles'
  | 'document-text'
  | 'person-circle'
  | 'people'
  | 'file-tray-full'
  | 'business';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    // Five labels cannot grow on a small phone; iOS shows them enlarged on a long press instead.
    tabBarAllowFontScaling: false,
    // マイページ fills a tab at 320 wide, so the label may use the tab's padding.
    tabBarLabelStyle: {
      ...TYPOGRAPHY.micro,
      fontWeight: FONT_WEIGHTS.medium,
      marginHorizontal: -5,
      maxWidth: TAB_LABEL_MAX_WIDTH,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.background,
      borderTopColor: colors.border,
    },
    tabBarBadgeStyle: {
      backgroundColor: colors.badge,
      color: colors.onBrand,
      fontSize: TYPOGRAPHY.micro.fontSize,
      fontWeight: FONT_WEIGHTS.bold,
      end: -7,
    },
  };
}

export function buildTabOptions(
  title: string,
  iconName: TabIconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    title,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badge}` : title,
    tabBarBadge: badgeCount > 0 ? badge : undefined,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} size={24} color={color} />
    ),
  };
}
