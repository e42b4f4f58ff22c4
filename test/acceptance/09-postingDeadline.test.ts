import { getJapanDate } from '@engawa/core';
import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { createHiringFixture } from '../support/applications';
import { backendContext } from '../support/backendContext';
import { renderApp } from '../support/renderApp';

it('check 9: Apply is disabled on a posting past its deadline', async () => {
  const deadline = getJapanDate(subDays(new Date(), 1));
  const { posting, student } = await createHiringFixture(backendContext, { posting: { deadline } });

  await renderApp({ userId: student.id, url: `engawa://postings/${posting.id}` });

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByText('The deadline has passed.')).toBeOnTheScreen();
});
