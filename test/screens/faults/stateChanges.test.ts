import { DUPLICATION_SCENARIOS } from './duplicationScenarios';
import { IDENTITY_SCENARIOS } from './identityScenarios';
import { MEDIA_SCENARIOS } from './mediaScenarios';
import { REMOVAL_SCENARIOS } from './removalScenarios';
import { STATUS_SCENARIOS } from './statusScenarios';
import { expectOneWriteAfterFaults } from './writeFaultSteps';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  runTransaction: jest.fn(),
}));

it.each(
  Object.entries({
    ...STATUS_SCENARIOS,
    ...IDENTITY_SCENARIOS,
    ...REMOVAL_SCENARIOS,
    ...MEDIA_SCENARIOS,
    ...DUPLICATION_SCENARIOS,
  }),
)('stores %s once when the network drops during, before and after the request', (_name, scenario) =>
  expectOneWriteAfterFaults(scenario),
);
