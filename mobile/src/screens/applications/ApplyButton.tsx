import { canSubmitApplication, getApplicationStage, isPostingOpen, type Posting } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { useExistingApplication } from '../../data/applications/useApplication';
import { useNow } from '../../hooks/useNow';
import { useSignUpGate } from '../../hooks/useSignUpGate';
import { getClosureKey } from './getClosureKey';

/** Posting detail's footer, for a student or a guest. */
export function ApplyButton({ posting }: { posting: Posting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = useSignUpGate();
  const isOpen = isPostingOpen(posting, useNow());
  const application = useExistingApplication(posting.id).data ?? null;

  if (application && !canSubmitApplication(application)) {
    const stage = t(`applications.studentStage.${getApplicationStage(application)}`);
    return (
      <>
        <FooterNote message={t('applications.button.applied', { stage })} />
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('applications.button.view')}
          onPress={() => navigation.navigate('MyApplication', { applicationId: application.id })}
        />
      </>
    );
  }
  return (
    <>
      {!isOpen && <FooterNote message={t(getClosureKey(posting))} />}
      <Button
        label={t(application ? 'applications.button.applyAgain' : 'applications.button.apply')}
        isDisabled={!isOpen}
        onPress={() => runGatedAction('apply', () => navigation.navigate('Apply', { postingId: posting.id }))}
      />
    </>
  );
}
