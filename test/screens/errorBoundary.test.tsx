import { screen } from '@testing-library/react-native';
import { findSelectedTab, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createStudent } from '../support/creators';
import { renderApp } from '../support/renderApp';

function CrashingPreview(): never {
  throw new TypeError('cannot render "My grades are not good" for 090-1234-5678');
}

async function crashApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crashReporter = { record: jest.fn() };
  const student = await createStudent(backendContext);
  await renderApp({
    userId: student.id,
    url: 'engawa://resume',
    services: { crashReporter, HtmlPreview: CrashingPreview },
  });
  await pressButton('Export PDF');
  await screen.findByText('Something went wrong');
  return crashReporter;
}

it('reports a crash without phone numbers or quoted text', async () => {
  const crashReporter = await crashApp();

  const [[error]] = crashReporter.record.mock.calls;
  expect(error).toMatchObject({ name: 'TypeError', message: 'cannot render "…" for …' });
  expect(error.stack).not.toMatch(/grades|1234-5678/);
});

it('restarts after a crash, still logged in', async () => {
  await crashApp();

  await pressButton('Restart');

  expect(await findSelectedTab(/^Résumé/)).toBeOnTheScreen();
});
