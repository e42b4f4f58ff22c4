import { buildCompanyProfileView, isProfileDiscoverable } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useStudentProfile } from '../../data/resume/useStudentProfile';
import type { ScreenProps } from '../../navigation/rootParams';
import { StudentProfileView } from './StudentProfileView';

export function ProfilePreviewScreen({ navigation }: ScreenProps<'ProfilePreview'>): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useStudentProfile();
  return (
    <Screen
      title={t('students.preview.title')}
      footer={
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('students.preview.edit')}
          onPress={() => navigation.navigate('StudentTabs', { screen: 'Resume' }, { pop: true })}
        />
      }
    >
      <QueryView query={profileQuery} skeleton="detail">
        {(profile) => (
          <>
            {isProfileDiscoverable(profile) ? (
              <Notice tone="accent" icon="eye-outline" message={t('students.preview.visible')} />
            ) : (
              <Notice
                tone="warning"
                icon="eye-off-outline"
                message={t(profile.visible ? 'students.preview.incomplete' : 'students.preview.hidden')}
              />
            )}
            <StudentProfileView profile={buildCompanyProfileView(profile)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
