import type { Relationship } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRecruiterSession } from '../../data/auth/useSession';
import type { StudentView } from '../../data/students/useStudentView';
import { OpenChatButton } from '../interests/OpenChatButton';
import { ResponseButtons } from '../interests/ResponseButtons';
import { SentInterestButton } from '../interests/SentInterestButton';
import { useInterestResponse } from '../interests/useInterestResponse';

interface StudentActionButtonProps {
  student: StudentView;
  /** Undefined when it is not loaded. The server still refuses a duplicate offer. */
  relationship: Relationship | undefined;
  isLoading: boolean;
}

export function StudentActionButton({
  student,
  relationship,
  isLoading,
}: StudentActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId } = useRecruiterSession();
  const responder = useInterestResponse();
  const studentId = student.profile.id;

  switch (relationship?.kind) {
    case 'matched':
      return <OpenChatButton companyId={companyId} studentId={studentId} />;
    case 'received':
      return <ResponseButtons interest={relationship.interest} responder={responder} size="large" />;
    case 'sent':
    case 'declined':
      return <SentInterestButton kind={relationship.kind} />;
    default:
      return (
        <Button
          icon="mail"
          label={t(student.acceptsOffers ? 'interests.offer.send' : 'students.notTakingOffers')}
          isLoading={isLoading}
          isDisabled={!student.acceptsOffers}
          onPress={() => navigation.navigate('SendOffer', { studentId })}
        />
      );
  }
}
