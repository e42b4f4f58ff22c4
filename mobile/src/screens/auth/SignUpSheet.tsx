import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { closeSignUpSheet, useSignUpSheetStore } from '../../stores/signUpSheetStore';
import { SPACING } from '../../theme/tokens';

const BENEFITS = [
  { icon: 'mail-outline', textKey: 'auth.sheet.offersBenefit' },
  { icon: 'chatbubbles-outline', textKey: 'auth.sheet.chatBenefit' },
  { icon: 'document-text-outline', textKey: 'auth.sheet.resumeBenefit' },
] as const;

export function SignUpSheet(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gatedAction = useSignUpSheetStore((state) => state.gatedAction);

  function openSignUp(intent: 'signUp' | 'logIn'): void {
    closeSignUpSheet();
    navigation.navigate('SignUp', { intent });
  }

  if (gatedAction === null) return null;
  return (
    <Sheet isOpen onClose={closeSignUpSheet} title={t(`auth.gate.${gatedAction}`)}>
      <Text color="muted">{t('auth.sheet.message')}</Text>
      <Column gap="md" style={styles.benefits}>
        {BENEFITS.map(({ icon, textKey }) => (
          <Row key={icon} gap="md">
            <IconTile icon={icon} />
            <Text>{t(textKey)}</Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs">
        <Button label={t('auth.signUp')} onPress={() => openSignUp('signUp')} />
        <Button variant="text" label={t('auth.logIn')} onPress={() => openSignUp('logIn')} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ benefits: { marginVertical: SPACING.sm } });
