import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import type { StudentView, StudentViewQuery } from '../../data/students/useStudentView';

interface StudentQueryViewProps {
  query: StudentViewQuery;
  children: (view: StudentView) => ReactNode;
}

export function StudentQueryView({ query, children }: StudentQueryViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.isUnavailable) {
    return (
      <EmptyState
        tone="neutral"
        icon="eye-off"
        title={t('students.unavailable.title')}
        message={t('students.unavailable.message')}
        action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton="detail">
      {children}
    </QueryView>
  );
}
