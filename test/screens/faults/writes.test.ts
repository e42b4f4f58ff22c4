import { fillField, pressButton, submitPhoneNumber, findSelectedTab } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { EDIT_SCENARIOS } from './editScenarios';
import { clearFault, injectFault } from './networkFaults';
import { expectOneWriteAfterFaults, waitForBusyText } from './writeFaultSteps';
import { WRITE_SCENARIOS } from './writeScenarios';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  runTransaction: jest.fn(),
}));

it.each(Object.entries({ ...WRITE_SCENARIOS, ...EDIT_SCENARIOS, ...ACCOUNT_SCENARIOS }))(
  'stores %s once when the network drops during, before and after the request',
  (_name, scenario) => expectOneWriteAfterFaults(scenario),
);

it('logs in with the same code after the response to it is lost', async () => {
  const { phone } = await createStudent(backendContext);
  await renderApp();
  await pressButton(/Log in/);
  const code = await submitPhoneNumber(phone);

  const onLostResponse = injectFault('verifyCode', 'response_lost');
  await fillField('6-digit code', code);
  await waitForBusyText(onLostResponse);
  clearFault();
  await pressButton('Retry');

  expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
});
