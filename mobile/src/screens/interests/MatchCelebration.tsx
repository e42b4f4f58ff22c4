import type { Pair } from '@engawa/core';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ZoomIn } from 'react-native-reanimated';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Pattern } from '../../components/Pattern';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSession } from '../../data/auth/useSession';
import { useOverlayDismissal } from '../../hooks/useOverlayDismissal';
import { dismissMatchCelebration, useMatchStore } from '../../stores/matchStore';
import { BRAND_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';
import { ConfettiBurst } from './ConfettiBurst';

const DISPLAY_DURATION_MS = 2_400;
const PICTURE_SIZE = 76;

function MatchOverlay({ pair }: { pair: Pair }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counterpartName = useSession().status === 'student' ? pair.companyName : pair.studentName;
  const title = t('interests.match.title');
  const message = t('interests.match.message', { name: counterpartName });
  useOverlayDismissal(dismissMatchCelebration);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
    const timeoutId = setTimeout(dismissMatchCelebration, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, title]);

  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={dismissMatchCelebration}
        style={styles.backdrop}
      >
        <ConfettiBurst />
        <Animated.View entering={ZoomIn} style={styles.card}>
          <View style={styles.picture}>
            <Pattern name="seigaiha" color={BRAND_COLORS.indigo} />
            <Row gap="md">
              <View style={styles.avatarRing}>
                <StoredAvatar name={pair.studentName} photoKey={pair.studentPhotoKey} size={PICTURE_SIZE} />
              </View>
              <View style={styles.link}>
                <Icon name="chatbubbles" size={20} color="accent" />
              </View>
              <StoredCompanyLogo
                companyId={pair.companyId}
                name={pair.companyName}
                logoKey={pair.companyLogoKey}
                size={PICTURE_SIZE}
                hasRing
              />
            </Row>
          </View>
          <Column gap="xs" style={styles.texts}>
            <Text variant="display" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
          </Column>
        </Animated.View>
      </Pressable>
    </Animated.View>
  );
}

/** Render once, above the navigator. It covers the new chat for a moment; a tap ends it sooner. */
export function MatchCelebration(): ReactElement | null {
  const { pair } = useMatchStore();
  return pair && <MatchOverlay pair={pair} />;
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: SPACING.xl, backgroundColor: colors.backdrop },
  card: { borderRadius: RADIUS.sheet, overflow: 'hidden', backgroundColor: colors.card },
  picture: { alignItems: 'center', paddingVertical: 40 },
  avatarRing: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  link: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  texts: { padding: SPACING.xl },
}));
