import { type ReactElement, useState } from 'react';
import { logOut, signInWithToken } from '../../mobile/src/data/auth/authActions';
import type { Services } from '../../mobile/src/services/Services';
import { useSessionStore } from '../../mobile/src/stores/sessionStore';
import { DEMO_LOGINS } from '../demo/demoLogins';
import type { DevServerClient } from '../server/devServerClient';
import { DevBarButton } from './DevBarButton';
import { FaultSwitches } from './FaultSwitches';
import { useNewSms } from './useNewSms';

export interface DevBarProps {
  services: Services;
  devServer: DevServerClient;
}

/** Shows a new SMS until it is pressed or a login follows, and otherwise the demo logins or the fault switches. */
export function DevBar({ services, devServer }: DevBarProps): ReactElement {
  const userId = useSessionStore((state) => state.userId);
  const sms = useNewSms(devServer);
  const [areFaultsShown, setAreFaultsShown] = useState(false);

  async function logIn(demoUserId: string): Promise<void> {
    const customToken = await devServer.createCustomToken(demoUserId);
    if (userId) await logOut(services);
    await signInWithToken(services.backend, customToken);
  }

  if (sms.record)
    return <DevBarButton isHighlighted label={`SMS: ${sms.record.text}`} onPress={sms.dismissSms} />;
  return (
    <>
      {areFaultsShown ? (
        <FaultSwitches devServer={devServer} />
      ) : (
        Object.entries(DEMO_LOGINS).map(([roleName, demoUserId]) => (
          <DevBarButton
            key={roleName}
            label={`Demo ${roleName}`}
            isHighlighted={demoUserId === userId}
            onPress={() => void logIn(demoUserId)}
          />
        ))
      )}
      <DevBarButton
        label={areFaultsShown ? 'Logins' : 'Faults'}
        onPress={() => setAreFaultsShown(!areFaultsShown)}
      />
    </>
  );
}
