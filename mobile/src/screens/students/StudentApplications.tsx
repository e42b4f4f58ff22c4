import { getApplicationStage } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useStudentApplications } from '../../data/students/useStudentApplications';
import { useDateFormat } from '../../i18n/useDateFormat';
import { STAGE_TONES } from '../applications/stageTones';

export function StudentApplications({ studentId }: { studentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAs } = useDateFormat();
  const { data: applications = [] } = useStudentApplications(studentId);
  if (applications.length === 0) return null;
  return (
    <ListGroup>
      {applications.map((application) => {
        const stage = getApplicationStage(application);
        return (
          <ListRow
            key={application.id}
            title={application.postingTitle}
            subtitle={t('applications.appliedOn', { date: formatAs(application.createdAt, 'date') })}
            trailing={<Tag tone={STAGE_TONES[stage]} label={t(`applications.stage.${stage}`)} />}
            onPress={() => navigation.navigate('ApplicationReview', { applicationId: application.id })}
          />
        );
      })}
    </ListGroup>
  );
}
