import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useOpenLegalPage } from './useOpenLegalPage';

/** What signing up agrees to. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Column>
      <Text variant="caption" color="muted">
        {t('account.legal.consent')}
      </Text>
      <Row isWrapping style={styles.links}>
        {(['terms', 'privacy'] as const).map((pageName) => (
          <Touchable key={pageName} role="link" onPress={() => openLegalPage(pageName)} style={styles.link}>
            <Text variant="label" color="accent">
              {t(`account.legal.${pageName}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.xl },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
