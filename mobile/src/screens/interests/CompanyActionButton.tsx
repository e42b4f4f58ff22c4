import type { Company } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { useSession, useStudentSession } from '../../data/auth/useSession';
import { useRelationship } from '../../data/interests/useRelationship';
import { useSignUpGate } from '../../hooks/useSignUpGate';
import { BlockGuard } from '../account/BlockGuard';
import { OpenChatButton } from './OpenChatButton';
import { SentInterestButton } from './SentInterestButton';

function WantToTalkButton({
  companyId,
  isLoading,
}: {
  companyId: string;
  isLoading?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runIfSignedUp = useSignUpGate();
  return (
    <Button
      icon="chatbubble-ellipses"
      label={t('interests.direction.want_to_talk')}
      isLoading={isLoading}
      onPress={() => runIfSignedUp('wantToTalk', () => navigation.navigate('WantToTalk', { companyId }))}
    />
  );
}

function RelationshipButton({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId: studentId } = useStudentSession();
  const { data: relationship, error } = useRelationship(companyId, studentId);

  switch (relationship?.kind) {
    case 'matched':
      return <OpenChatButton companyId={companyId} studentId={studentId} />;
    case 'received':
      return (
        <Button
          icon="mail"
          label={t('interests.seeOffer')}
          onPress={() =>
            navigation.navigate(
              'StudentTabs',
              { screen: 'Offers', params: { segment: 'offer' } },
              { pop: true },
            )
          }
        />
      );
    case 'sent':
    case 'declined':
      return (
        <>
          <FooterNote message={t(`interests.wantToTalk.${relationship.kind}Note`)} />
          <SentInterestButton kind={relationship.kind} />
        </>
      );
    default:
      // When the relationship cannot be loaded, the server still refuses a duplicate.
      return <WantToTalkButton companyId={companyId} isLoading={relationship === undefined && !error} />;
  }
}

/** Company detail's main button. A recruiter has none. */
export function CompanyActionButton({ company }: { company: Company }): ReactElement | null {
  const { status } = useSession();
  if (status === 'recruiter') return null;
  return status === 'student' ? (
    <BlockGuard companyId={company.id}>
      <RelationshipButton companyId={company.id} />
    </BlockGuard>
  ) : (
    <WantToTalkButton companyId={company.id} />
  );
}
