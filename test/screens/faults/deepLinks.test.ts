import { screen } from '@testing-library/react-native';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';

it.each(['companies', 'postings', 'events'])('reports a link to %s whose ID has a slash', async (path) => {
  const student = await createStudent(backendContext);

  await renderApp({ userId: student.id, url: `engawa://${path}/a%2Fb` });

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
