import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAction } from '../../data/useAction';
import { useServices } from '../../services/useServices';

export function OperatorContactCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { operatorName, operatorContact } = useServices().config;
  const composeEmail = useAction(() => openURL(`mailto:${operatorContact}`));
  return (
    <Card variant="surface">
      <Text weight="bold">{title}</Text>
      <Text color="muted" selectable>
        {t('auth.operatorContact', { operatorName, operatorContact })}
      </Text>
      <Button
        variant="secondary"
        size="medium"
        icon="mail-outline"
        label={t('auth.writeEmail')}
        onPress={composeEmail.run}
      />
    </Card>
  );
}
