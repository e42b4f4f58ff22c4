import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

interface SentStepProps {
  applicationId: string;
  companyName: string;
  outcome: 'sent' | 'alreadySent';
}

export function SentStep({ applicationId, companyName, outcome }: SentStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('applications.button.view')}
        onPress={() => navigation.dispatch(StackActions.replace('MyApplication', { applicationId }))}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen header={null} footer={footer}>
      <Column isFlexible justify="center">
        <EmptyState
          tone={outcome === 'sent' ? 'success' : 'neutral'}
          icon="checkmark"
          title={t(`applications.apply.${outcome}Title`)}
          message={t(`applications.apply.${outcome}Message`, { companyName })}
        />
      </Column>
    </Screen>
  );
}
