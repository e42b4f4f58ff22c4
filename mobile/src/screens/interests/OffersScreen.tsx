import { INTEREST_DIRECTIONS } from '@engawa/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStudentProfile } from '../../data/resume/useStudentProfile';
import type { StudentTabParams } from '../../navigation/tabParams';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { InterestList } from './InterestList';
import { SegmentBar } from './SegmentBar';

const EMPTY_STATES = {
  sent: { icon: 'chatbubble-ellipses', tone: 'accent', tabName: 'Search' },
  hidden: { icon: 'eye-off', tone: 'offer', tabName: 'MyPage' },
  received: { icon: 'mail', tone: 'offer', tabName: 'Resume' },
} as const;

export function OffersScreen({
  navigation,
  route,
}: BottomTabScreenProps<StudentTabParams, 'Offers'>): ReactElement {
  const { t } = useTranslation();
  const isHidden = useStudentProfile().data?.visible === false;
  const segment = route.params?.segment === 'want_to_talk' ? 'want_to_talk' : 'offer';

  function renderEmptyState(): ReactElement {
    const offerCause = isHidden ? 'hidden' : 'received';
    const cause = segment === 'want_to_talk' ? 'sent' : offerCause;
    const { icon, tone, tabName } = EMPTY_STATES[cause];
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`interests.empty.${cause}.title`)}
        message={t(`interests.empty.${cause}.message`)}
        action={{ label: t(`interests.empty.${cause}.action`), onPress: () => navigation.navigate(tabName) }}
      />
    );
  }

  return (
    <Screen variant="tab" title={t('navigation.offers')} isScrollable={false}>
      <SegmentBar>
        <SegmentedControl
          options={INTEREST_DIRECTIONS.map((value) => ({ value, label: t(`interests.segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
        <PermissionPrompt message={t('interests.notificationPrompt')} />
      </SegmentBar>
      <InterestList direction={segment} empty={renderEmptyState()} />
    </Screen>
  );
}
