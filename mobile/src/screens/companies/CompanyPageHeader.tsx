import type { Company } from '@engawa/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { SafetyMenuButton } from '../account/SafetyMenuButton';
import { BookmarkButton } from '../search/BookmarkButton';

export const HEADER_HEIGHT = 52;

interface CompanyPageHeaderProps {
  company: Company;
  isOverCover: boolean;
}

/** Floats over the cover, and becomes an opaque bar with the name once the cover has scrolled away. */
export function CompanyPageHeader({ company, isOverCover }: CompanyPageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const barOpacity = useAnimatedStyle(() => ({
    opacity: withTiming(isOverCover ? 0 : 1, { duration: 150 }),
  }));
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && isOverCover && <StatusBar style="light" />}
      <Animated.View style={[styles.bar, barOpacity]} />
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant={isOverCover ? 'floating' : 'plain'}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {!isOverCover && company.name}
        </Text>
        <BookmarkButton
          variant={isOverCover ? 'floating' : 'header'}
          kind="company"
          targetId={company.id}
          name={company.name}
        />
        <SafetyMenuButton
          companyId={company.id}
          source="company"
          variant={isOverCover ? 'floating' : 'plain'}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { height: HEADER_HEIGHT, paddingHorizontal: SPACING.md },
  title: { flex: 1 },
}));
