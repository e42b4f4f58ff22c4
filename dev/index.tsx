import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../mobile/src/App';
import { createDevServices } from './app/createDevServices';
import { DevBarLayout } from './app/DevBarLayout';
import { getLaunchSettings } from './app/launchSettings';
import { restoreLogin } from './app/restoreLogin';
import { simulateFontScale } from './app/simulateFontScale';
import { getDevServerUrl } from './backend/backendConfig';
import { NotificationBanner } from './notifications/NotificationBanner';
import { createDevServerClient } from './server/devServerClient';

const { backendConfig, userId, hasDevBar, fontScale } = getLaunchSettings();
const devServer = createDevServerClient(getDevServerUrl(backendConfig));
const services = createDevServices(backendConfig, devServer);
const loginPromise = userId ? restoreLogin(services.backend, devServer, userId) : Promise.resolve();

if (Platform.OS === 'web') {
  const fontAttributes = { rel: 'stylesheet', href: `${devServer.baseUrl}/fonts/index.css` };
  document.head.append(Object.assign(document.createElement('link'), fontAttributes));
  if (fontScale) simulateFontScale(fontScale);
}

function LaunchedApp(): ReactElement {
  use(loginPromise);
  return <App services={services} />;
}

function DevApp(): ReactElement {
  const app = (
    <Suspense>
      <LaunchedApp />
      {hasDevBar && <NotificationBanner />}
    </Suspense>
  );
  if (!hasDevBar) return app;
  return (
    <DevBarLayout services={services} devServer={devServer}>
      {app}
    </DevBarLayout>
  );
}

registerRootComponent(DevApp);
