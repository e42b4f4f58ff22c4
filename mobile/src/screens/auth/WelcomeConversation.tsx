import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { BRAND_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';

const LINE_DELAY_MS = 200;
const PORTRAITS = {
  recruiter: require('../../../assets/welcome-recruiter.png') as number,
  student: require('../../../assets/welcome-student.png') as number,
};
const LINES = [
  { speaker: 'recruiter', textKey: 'auth.welcome.invitation' },
  { speaker: 'student', textKey: 'auth.welcome.question' },
  { speaker: 'recruiter', textKey: 'auth.welcome.answer' },
] as const;

/** An illustration on the brand colour, so it looks the same in both schemes. */
export function WelcomeConversation(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {LINES.map(({ speaker, textKey }, index) => {
        const isStudent = speaker === 'student';
        return (
          <Animated.View
            key={textKey}
            entering={FadeInDown.delay(index * LINE_DELAY_MS)}
            style={[styles.line, isStudent && styles.studentLine]}
          >
            <Image source={PORTRAITS[speaker]} accessibilityLabel="" style={styles.portrait} />
            <View style={[styles.bubble, isStudent ? styles.studentBubble : styles.recruiterBubble]}>
              <Text maxFontSizeMultiplier={1.4} style={isStudent ? styles.studentText : styles.recruiterText}>
                {t(textKey)}
              </Text>
            </View>
          </Animated.View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  studentLine: { flexDirection: 'row-reverse' },
  portrait: { width: 48, height: 48, borderRadius: RADIUS.pill },
  bubble: { flexShrink: 1, maxWidth: 260, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  recruiterBubble: { borderBottomLeftRadius: SPACING.xs, backgroundColor: LIGHT_COLORS.card },
  studentBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: BRAND_COLORS.navy },
  recruiterText: { color: LIGHT_COLORS.text },
  studentText: { color: LIGHT_COLORS.onBrand },
});
