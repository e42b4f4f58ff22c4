import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { generateId } from '../support/builders';
import { createCompany, createPosting } from '../support/creators';
import { renderApp } from '../support/renderApp';
import { waitForCompanyIndex } from '../support/applicationSteps';

it('check 1: a guest finds companies in Search, and Apply opens the sign-up sheet', async () => {
  const company = await createCompany(backendContext, { name: generateId('Tsubame') });
  await createPosting(backendContext, { companyId: company.id, title: 'Drone pilot' });
  await waitForCompanyIndex(company.id);
  await renderApp();

  await pressButton('Try it');
  await fillField('Company, job or keyword', company.name);
  fireEvent.press(await screen.findByText(company.name));
  await pressButton(/^Drone pilot/);
  await screen.findByRole('button', { name: 'Apply' });
  expect(screen.queryByText('Sign up to apply')).toBeNull();
  await pressButton('Apply');

  expect(await screen.findByText('Sign up to apply')).toBeOnTheScreen();
});
