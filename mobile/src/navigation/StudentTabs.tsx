import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../data/auth/useSession';
import { useUnreadCount } from '../data/chat/useUnreadCount';
import { usePendingInterestCount } from '../data/interests/usePendingInterestCount';
import { GATED_TABS, GuestTabScreen } from '../screens/auth/GuestTabScreen';
import { TalkScreen } from '../screens/chat/TalkScreen';
import { OffersScreen } from '../screens/interests/OffersScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import { ResumeScreen } from '../screens/resume/ResumeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { openSignUpSheet } from '../stores/signUpSheetStore';
import { buildTabOptions, useTabBarOptions } from './tabOptions';
import type { StudentTabParams } from './tabParams';

const Tab = createBottomTabNavigator<StudentTabParams>();

/** A guest has the same tabs, so that signing up leaves them where they were. */
export function StudentTabs(): ReactElement {
  const { t } = useTranslation();
  const pendingInterestCount = usePendingInterestCount();
  const unreadCount = useUnreadCount();
  const isStudent = useSession().status === 'student';
  return (
    <Tab.Navigator
      screenOptions={useTabBarOptions()}
      screenListeners={({ route }) => ({
        tabPress: () => {
          if (!isStudent && route.name !== 'Search') openSignUpSheet(GATED_TABS[route.name].gatedAction);
        },
      })}
    >
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={buildTabOptions(t('navigation.search'), 'search')}
      />
      <Tab.Screen
        name="Offers"
        component={isStudent ? OffersScreen : GuestTabScreen}
        options={buildTabOptions(t('navigation.offers'), 'mail', pendingInterestCount)}
      />
      <Tab.Screen
        name="Talk"
        component={isStudent ? TalkScreen : GuestTabScreen}
        options={buildTabOptions(t('navigation.talk'), 'chatbubbles', unreadCount)}
      />
      <Tab.Screen
        name="Resume"
        component={isStudent ? ResumeScreen : GuestTabScreen}
        options={buildTabOptions(t('navigation.resume'), 'document-text')}
      />
      <Tab.Screen
        name="MyPage"
        component={isStudent ? MyPageScreen : GuestTabScreen}
        options={buildTabOptions(t('navigation.myPage'), 'person-circle')}
      />
    </Tab.Navigator>
  );
}
