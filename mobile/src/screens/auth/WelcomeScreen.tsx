import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { LogoMark } from '../../components/LogoMark';
import { Pattern } from '../../components/Pattern';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/rootParams';
import { BRAND_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { LanguageButton } from './LanguageButton';
import { WelcomeConversation } from './WelcomeConversation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content} bounces={false}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}>
        <Pattern name="seigaiha" color={BRAND_COLORS.indigo} />
        <WelcomeConversation />
      </View>
      <Column gap="xxl" style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <Column gap="sm">
          <Row gap="sm" justify="space-between">
            <Row gap="sm">
              <LogoMark />
              <Text variant="heading" color="accent">
                Engawa
              </Text>
            </Row>
            <LanguageButton />
          </Row>
          <Text variant="display" role="heading">
            {t('auth.welcome.title')}
          </Text>
          <Text color="muted">{t('auth.welcome.subtitle')}</Text>
        </Column>
        <Column gap="sm">
          <Button
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('SignUp', { intent: 'signUp' })}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('auth.logIn')}
              onPress={() => navigation.navigate('SignUp', { intent: 'logIn' })}
            />
            <Button
              variant="secondary"
              label={t('auth.welcome.tryIt')}
              onPress={() => navigation.navigate('StudentTabs')}
            />
          </ButtonRow>
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: RADIUS.sheet + SPACING.lg,
  },
  panel: {
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
