import { isSectionComplete, type Resume, type ResumeSectionName } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type GlyphName, Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { isUnsaved, useSaveState } from '../../data/drafts/useSaveState';
import { buildResumeDraftKey } from '../../data/resume/resumeDrafts';
import { useSectionSummary } from './useSectionSummary';

const SECTION_ICONS: Record<ResumeSectionName, GlyphName> = {
  basicInfo: 'person-outline',
  education: 'school-outline',
  workHistory: 'briefcase-outline',
  qualifications: 'ribbon-outline',
  selfPr: 'sparkles-outline',
  jobHuntStatus: 'flag-outline',
  criteria: 'compass-outline',
  motivation: 'heart-outline',
};

interface SectionRowProps {
  section: ResumeSectionName;
  resume: Resume;
}

function SectionMark({ section, resume }: SectionRowProps): ReactElement {
  const { t } = useTranslation();
  const saveState = useSaveState(buildResumeDraftKey(section));
  if (isUnsaved(saveState)) {
    return <Tag label={t('resume.drafts.notSaved')} tone={saveState === 'failed' ? 'danger' : 'warning'} />;
  }
  if (isSectionComplete(resume, section)) {
    return (
      <View accessible role="img" aria-label={t('resume.complete')}>
        <Icon name="checkmark-circle" size={20} color="success" />
      </View>
    );
  }
  return (
    <Text variant="label" color="accent">
      {t(section === 'basicInfo' ? 'resume.finish' : 'resume.start')}
    </Text>
  );
}

export function SectionRow({ section, resume }: SectionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSectionSummary(resume, section);
  return (
    <ListRow
      icon={SECTION_ICONS[section]}
      title={t(`resume.sections.${section}.title`)}
      subtitle={summary || t(`resume.sections.${section}.empty`)}
      trailing={<SectionMark section={section} resume={resume} />}
      onPress={() => navigation.navigate('ResumeSection', { section })}
    />
  );
}
