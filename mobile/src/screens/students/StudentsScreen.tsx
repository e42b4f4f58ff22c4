import { INTEREST_DIRECTIONS } from '@engawa/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePendingInterestCount } from '../../data/interests/usePendingInterestCount';
import type { RecruiterTabParams } from '../../navigation/tabParams';
import { InterestList } from '../interests/InterestList';
import { OfferQuotaNotice } from '../interests/OfferQuotaNotice';
import { SegmentBar } from '../interests/SegmentBar';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { DiscoverList } from './DiscoverList';

export function StudentsScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<RecruiterTabParams, 'Students'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = usePendingInterestCount();
  const segment = INTEREST_DIRECTIONS.find((direction) => direction === route.params?.segment) ?? 'discover';
  const wantToTalkLabel = t('interests.direction.want_to_talk');

  return (
    <Screen
      variant="tab"
      title={t('navigation.students')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="qr-code-outline"
          label={t('students.scanQr')}
          onPress={() => navigation.navigate('ScanQr')}
        />
      }
    >
      <SegmentBar>
        <SegmentedControl
          options={[
            { value: 'discover', label: t('students.discover') },
            {
              value: 'want_to_talk',
              label: pendingCount > 0 ? `${wantToTalkLabel} · ${pendingCount}` : wantToTalkLabel,
            },
            { value: 'offer', label: t('students.sentOffers') },
          ]}
          value={segment}
          onChange={(value) => tabNavigation.setParams({ segment: value })}
        />
        {segment === 'want_to_talk' && <PermissionPrompt message={t('students.notificationPrompt')} />}
      </SegmentBar>
      {segment === 'discover' ? (
        <DiscoverList />
      ) : (
        <InterestList
          direction={segment}
          header={segment === 'offer' ? <OfferQuotaNotice /> : undefined}
          empty={
            <EmptyState
              icon={segment === 'offer' ? 'mail' : 'chatbubble-ellipses'}
              tone={segment === 'offer' ? 'offer' : 'accent'}
              title={t(`students.empty.${segment}.title`)}
              message={t(`students.empty.${segment}.message`)}
              action={{
                label: t('students.findStudents'),
                onPress: () => tabNavigation.setParams({ segment: 'discover' }),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
