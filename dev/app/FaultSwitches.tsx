import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type DevServerClient, FAULT_MODES, type Faults } from '../server/devServerClient';
import { DevBarButton } from './DevBarButton';

const SERVICE_NAMES = ['sms', 'push', 'storage'] as const;

/** Each press moves a service to its next fault mode. */
export function FaultSwitches({ devServer }: { devServer: DevServerClient }): ReactElement[] | undefined {
  const { data: faults, refetch } = useQuery({ queryKey: ['faults'], queryFn: devServer.getFaults });

  async function advanceMode(serviceName: keyof Faults, mode: Faults[keyof Faults]): Promise<void> {
    const nextMode = FAULT_MODES[(FAULT_MODES.indexOf(mode) + 1) % FAULT_MODES.length];
    await devServer.setFaults({ [serviceName]: nextMode });
    await refetch();
  }

  return (
    faults &&
    SERVICE_NAMES.map((serviceName) => (
      <DevBarButton
        key={serviceName}
        label={`${serviceName}\n${faults[serviceName]}`}
        isHighlighted={faults[serviceName] !== 'normal'}
        onPress={() => void advanceMode(serviceName, faults[serviceName])}
      />
    ))
  );
}
