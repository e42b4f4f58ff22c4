import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { type GlyphName, Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { DeletionPreview } from '../../data/account/useDeletionPreview';
import { useSession } from '../../data/auth/useSession';
import { ExportDataRow } from './ExportDataRow';

const DELETED_ITEMS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
  { name: 'plans', icon: 'calendar-outline' },
] as const;

function SummaryLine({ icon, text }: { icon: GlyphName; text: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="muted" />
      </View>
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isSuspended = session.status === 'restricted' && session.cause === 'suspended';
  const role = preview.role ?? 'student';
  const closesCompany = preview.companyEffect === 'closes_company';
  return (
    <>
      <Text color="muted">
        {t(isSuspended ? 'account.deletion.suspendedIntroduction' : 'account.deletion.introduction')}
      </Text>
      {closesCompany && (
        <Notice tone="warning" icon="business-outline" message={t('account.deletion.closesCompany')} />
      )}
      <Section title={t('account.deletion.deletedHeading')}>
        <Card>
          {DELETED_ITEMS.map(({ name, icon }) => (
            <SummaryLine key={name} icon={icon} text={t(`account.deletion.${role}.${name}`)} />
          ))}
        </Card>
      </Section>
      <Section title={t('account.deletion.keptHeading')}>
        <Card>
          <SummaryLine
            icon="archive-outline"
            text={t(closesCompany ? 'account.deletion.keptAfterClosure' : `account.deletion.${role}.kept`)}
          />
        </Card>
      </Section>
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Centres the icon on the first line of the text.
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
