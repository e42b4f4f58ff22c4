import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useSession } from '../data/auth/useSession';
import { RestrictedScreen } from '../screens/auth/RestrictedScreen';
import { HOME_ROUTE_NAMES, INITIAL_ROUTE_NAMES } from './homeRoutes';
import { RecruiterTabs } from './RecruiterTabs';
import type { RootStackParams } from './rootParams';
import { listRoutes } from './routes';
import { StudentTabs } from './StudentTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const HOME_SCREENS = { StudentTabs, RecruiterTabs, Restricted: RestrictedScreen };

/** When the session changes, React Navigation drops the routes that it no longer has and keeps the rest. */
export function RootStack(): ReactElement {
  const { status } = useSession();
  const homeRouteName = HOME_ROUTE_NAMES[status];
  return (
    <Stack.Navigator initialRouteName={INITIAL_ROUTE_NAMES[status]} screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name={homeRouteName}
        component={HOME_SCREENS[homeRouteName]}
        options={{ gestureEnabled: false }}
      />
      {/* A screen that was opened above another home closes with it. */}
      <Stack.Group navigationKey={homeRouteName}>
        {listRoutes(status).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
