import { RESUME_SECTIONS } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDraftedResume } from '../../data/resume/useDraftedResume';
import { useLoadedProfile } from '../../data/resume/useLoadedProfile';
import { MediaGalleryEditor } from '../media/MediaGalleryEditor';
import { ProgressCard } from './ProgressCard';
import { SectionRow } from './SectionRow';

export function ResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resume = useDraftedResume(useLoadedProfile());
  return (
    <Screen
      variant="tab"
      title={t('navigation.resume')}
      headerRight={
        <IconButton
          icon="scan-outline"
          label={t('resume.scanQr')}
          onPress={() => navigation.navigate('ScanQr')}
        />
      }
    >
      <ProgressCard resume={resume} />
      <ListGroup>
        {RESUME_SECTIONS.map((section) => (
          <SectionRow key={section} section={section} resume={resume} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="create-outline"
          title={t('resume.entrySheets.title')}
          subtitle={t('resume.entrySheets.subtitle')}
          onPress={() => navigation.navigate('EntrySheets')}
        />
      </ListGroup>
      <MediaGalleryEditor media={resume.media} />
    </Screen>
  );
}
