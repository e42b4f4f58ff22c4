import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useRelationship } from '../../data/interests/useRelationship';
import { useStudentView } from '../../data/students/useStudentView';
import type { ScreenProps } from '../../navigation/rootParams';
import { BlockGuard } from '../account/BlockGuard';
import { SafetyMenuButton } from '../account/SafetyMenuButton';
import { RelationshipCard } from './RelationshipCard';
import { StudentActionButton } from './StudentActionButton';
import { StudentApplications } from './StudentApplications';
import { StudentProfileView } from './StudentProfileView';
import { StudentQueryView } from './StudentQueryView';

export function StudentDetailScreen({ route }: ScreenProps<'StudentDetail'>): ReactElement {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const { companyId } = useRecruiterSession();
  const studentQuery = useStudentView(studentId);
  const { data: relationship, error: relationshipError } = useRelationship(companyId, studentId);

  return (
    <Screen
      title={t('students.detailTitle')}
      headerRight={
        studentQuery.data && <SafetyMenuButton companyId={companyId} studentId={studentId} source="student" />
      }
      onRefresh={studentQuery.refetch}
      footer={
        studentQuery.data && (
          <StudentActionButton
            student={studentQuery.data}
            relationship={relationship}
            isLoading={relationship === undefined && !relationshipError}
          />
        )
      }
    >
      <BlockGuard companyId={companyId} studentId={studentId} isFullScreen>
        <StudentQueryView query={studentQuery}>
          {({ profile }) => (
            <>
              <StudentProfileView profile={profile}>
                {relationship?.kind === 'matched' && (
                  <Notice
                    tone="success"
                    icon="checkmark-circle"
                    message={t('students.relationship.matched')}
                  />
                )}
                {relationship && 'interest' in relationship && <RelationshipCard {...relationship} />}
                <StudentApplications studentId={studentId} />
              </StudentProfileView>
              <Text variant="caption" color="muted">
                {t('students.contactFootnote')}
              </Text>
            </>
          )}
        </StudentQueryView>
      </BlockGuard>
    </Screen>
  );
}
