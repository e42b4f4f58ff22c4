import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useSession } from '../data/auth/useSession';
import { RecruiterTabs } from './RecruiterTabs';
import type { RootStackParams } from './rootParams';
import { listRoutes } from './routes';
import { StudentTabs } from './StudentTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** When the session changes, React Navigation drops the routes that it no longer has and keeps the rest. */
export function RootStack(): ReactElement {
  const { status } = useSession();
  const isRecruiter = status === 'recruiter';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isRecruiter ? (
        <Stack.Screen name="RecruiterTabs" component={RecruiterTabs} />
      ) : (
        <Stack.Screen name="StudentTabs" component={StudentTabs} />
      )}
      {/* What a guest was browsing sits on the student tabs, so a recruiter's login closes it. */}
      <Stack.Group navigationKey={isRecruiter ? 'recruiter' : 'student'}>
        {listRoutes(status).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
