import { EMPTY_STUDENT_FILTERS } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeywordSearchField } from '../../components/KeywordSearchField';
import { PagedList } from '../../components/PagedList';
import { useStudentSearch } from '../../data/students/useStudentSearch';
import {
  clearStudentFilters,
  setStudentKeywordInput,
  updateStudentFilters,
  useStudentFilterStore,
} from '../../stores/studentFilterStore';
import { StudentCard } from './StudentCard';
import { StudentFilterChips } from './StudentFilterChips';

function StudentKeywordField(): ReactElement {
  const { t } = useTranslation();
  const keywordInput = useStudentFilterStore((state) => state.keywordInput);
  return (
    <KeywordSearchField
      placeholder={t('students.searchPlaceholder')}
      value={keywordInput}
      onChangeText={setStudentKeywordInput}
    />
  );
}

export function DiscoverList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useStudentFilterStore((state) => state.filters);
  const list = useStudentSearch(filters);

  const empty = isEqual(filters, EMPTY_STUDENT_FILTERS) ? (
    <EmptyState
      icon="people"
      title={t('students.empty.all.title')}
      message={t('students.empty.all.message')}
      action={{ label: t('students.empty.all.action'), onPress: () => void list.refetch() }}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('students.empty.filtered.title')}
      action={{ label: t('students.empty.filtered.action'), onPress: clearStudentFilters }}
    />
  );

  return (
    <PagedList
      list={list}
      keyExtractor={({ id }) => id}
      renderItem={(student) => (
        <StudentCard
          student={student}
          onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
        />
      )}
      skeleton="card"
      empty={empty}
      header={
        <>
          <StudentKeywordField />
          <StudentFilterChips filters={filters} onChange={updateStudentFilters} />
        </>
      }
    />
  );
}
