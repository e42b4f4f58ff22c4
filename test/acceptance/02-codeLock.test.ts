import { screen } from '@testing-library/react-native';
import { generatePhoneNumber } from '../support/builders';
import { buildWrongCode } from '../support/buildWrongCode';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, submitPhoneNumber } from '../support/appSteps';

it('check 2: five wrong codes lock a new number for 10 minutes', async () => {
  await renderApp();
  await pressButton('Sign up');
  const wrongCode = buildWrongCode(await submitPhoneNumber(generatePhoneNumber()));

  for (const remainingText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await fillField('6-digit code', wrongCode);
    await screen.findByText(`That code didn't match. ${remainingText} left.`);
  }
  await fillField('6-digit code', wrongCode);

  expect(await screen.findByText(/locked for 10 min/)).toBeOnTheScreen();
});
