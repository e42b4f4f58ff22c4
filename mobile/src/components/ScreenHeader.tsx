import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

// Keeps a title from filling a small screen at the largest text sizes.
const MAX_TITLE_FONT_SCALE = 1.5;

export interface ScreenHeaderProps {
  title?: string;
  variant?: 'tab' | 'stack';
  headerRight?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** Rendered in place of `title`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  headerRight,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = variant === 'stack' && (onBack !== undefined || navigation.canGoBack());
  return (
    <Row style={[styles.header, !hasBackButton && styles.headerWithoutBack]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Row isFlexible gap="md">
        {children}
        {!children && !!title && (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'display' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </Row>
      <Row style={styles.actions}>{headerRight}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // An IconButton has 10 of inner padding, so a right padding of 6 puts its icon on the screen margin.
  header: { minHeight: 52, paddingLeft: 2, paddingRight: 6, paddingVertical: SPACING.xs },
  headerWithoutBack: { paddingLeft: SPACING.lg },
  actions: { marginLeft: SPACING.sm },
});
