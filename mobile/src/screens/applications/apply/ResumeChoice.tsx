import { getResumeProgress, type Resume } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { StoredAvatar } from '../../media/StoredAvatar';

/** The student's one résumé. A tap opens its first incomplete section. */
export function ResumeChoice({ resume }: { resume: Resume }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextSection, completeCount, sectionCount } = getResumeProgress(resume);
  return (
    <Section title={t('applications.resume')}>
      <ListGroup>
        <ListRow
          leading={<StoredAvatar name={resume.fullName} photoKey={resume.photoKey} size={40} />}
          title={resume.fullName || t('applications.apply.yourResume')}
          subtitle={t('resume.progress', { completeCount, sectionCount })}
          onPress={() => navigation.navigate('ResumeSection', { section: nextSection ?? 'basicInfo' })}
        />
      </ListGroup>
    </Section>
  );
}
