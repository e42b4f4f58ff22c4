import { screen } from '@testing-library/react-native';
import { callFunction } from '../../mobile/src/data/callFunction';
import { pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createParties } from '../support/interests';
import { renderApp } from '../support/renderApp';

it('check 8: a second Want to talk to the same company is blocked', async () => {
  const { company, student } = await createParties(backendContext);
  const { backend } = await renderApp({ userId: student.id, url: `engawa://companies/${company.id}` });

  await pressButton('Want to talk');
  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Sent' })).toBeDisabled();
  await expect(
    callFunction(backend, 'sendWantToTalk', { companyId: company.id, message: '' }),
  ).rejects.toMatchObject({
    reason: 'interest_duplicate',
  });
});
