import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { requestConfirmation } from '../../../stores/feedbackStore';

interface RowCardProps {
  title: string;
  /** Read at the moment of removal. A row without a name is removed without a question. */
  getName: () => string;
  onRemove: () => void;
  children: ReactNode;
}

/** The fields of one school, job or qualification. */
export function RowCard({ title, getName, onRemove, children }: RowCardProps): ReactElement {
  const { t } = useTranslation();

  async function confirmRemoval(): Promise<void> {
    const name = getName().trim();
    const isConfirmed =
      name === '' ||
      (await requestConfirmation({
        title: t('resume.rows.removeTitle'),
        message: t('resume.rows.removeMessage', { name }),
        confirmLabel: t('resume.rows.removeConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <IconButton
          icon="trash-outline"
          iconSize={20}
          color="muted"
          label={t('resume.rows.remove', { title })}
          onPress={() => void confirmRemoval()}
        />
      </Row>
      {children}
    </Card>
  );
}

// Aligns the icon with the card's padding although its touch target is 44.
const styles = StyleSheet.create({ header: { marginVertical: -10, marginRight: -12 } });
