import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewApplicationCount } from '../data/applications/useNewApplicationCount';
import { useUnreadCount } from '../data/chat/useUnreadCount';
import { usePendingInterestCount } from '../data/interests/usePendingInterestCount';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { TalkScreen } from '../screens/chat/TalkScreen';
import { CompanyScreen } from '../screens/companies/CompanyScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { buildTabOptions, useTabBarOptions } from './tabOptions';
import type { RecruiterTabParams } from './tabParams';

const Tab = createBottomTabNavigator<RecruiterTabParams>();

export function RecruiterTabs(): ReactElement {
  const { t } = useTranslation();
  const pendingInterestCount = usePendingInterestCount();
  const newApplicationCount = useNewApplicationCount();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="Students"
        component={StudentsScreen}
        options={buildTabOptions(t('navigation.students'), 'people', pendingInterestCount)}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={buildTabOptions(t('navigation.applications'), 'file-tray-full', newApplicationCount)}
      />
      <Tab.Screen
        name="Talk"
        component={TalkScreen}
        options={buildTabOptions(t('navigation.talk'), 'chatbubbles', unreadCount)}
      />
      <Tab.Screen
        name="Company"
        component={CompanyScreen}
        options={buildTabOptions(t('navigation.company'), 'business')}
      />
    </Tab.Navigator>
  );
}
