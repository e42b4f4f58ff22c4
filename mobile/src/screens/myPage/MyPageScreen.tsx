import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplicationSummary } from '../../data/applications/useApplicationSummary';
import { useDraftedResume } from '../../data/resume/useDraftedResume';
import { useLoadedProfile } from '../../data/resume/useLoadedProfile';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';
import { VisibilitySwitchRow } from '../qr/VisibilitySwitchRow';
import { SettingsRows } from './SettingsRows';
import { UpNextSection } from './UpNextSection';

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useDraftedResume(useLoadedProfile());
  const applicationSummary = useApplicationSummary();
  const { fullName, photoKey, school, gradYear } = profile;
  return (
    <Screen variant="tab" title={t('navigation.myPage')}>
      <Row gap="md">
        <StoredAvatar name={fullName} photoKey={photoKey} size={68} />
        <Column isFlexible align="flex-start">
          <Text variant="title">{fullName}</Text>
          <Text variant="caption" color="muted">
            {[school, gradYear && t('catalog.gradYear', { year: gradYear })].filter(Boolean).join(' · ')}
          </Text>
          <Touchable onPress={() => navigation.navigate('ProfilePreview')} style={styles.previewButton}>
            <Text variant="label" color="accent">
              {t('myPage.previewProfile')}
            </Text>
          </Touchable>
        </Column>
      </Row>
      <UpNextSection profile={profile} />
      <ListGroup>
        <VisibilitySwitchRow />
        <ListRow
          icon="paper-plane-outline"
          title={t('myPage.applications')}
          subtitle={applicationSummary}
          onPress={() => navigation.navigate('MyApplications')}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('myPage.bookmarks')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      </ListGroup>
      <SettingsRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
