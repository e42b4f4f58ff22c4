import { fireEvent, screen } from '@testing-library/react-native';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { createEntrySheet } from '../../support/entrySheets';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp } from '../../support/renderApp';
import { waitForStoredSheets } from './entrySheetSteps';

jest.mock('react-native-webview', () => require('../../support/mocks/editorWebView'));

async function openList({ hasSheet }: { hasSheet: boolean }) {
  const student = await createStudent(backendContext);
  if (hasSheet) await createEntrySheet(backendContext, student.id, { title: 'Spring sheet' });
  await renderApp({ userId: student.id, url: 'engawa://entry-sheets' });
  await screen.findByText(hasSheet ? 'Spring sheet' : 'No entry sheets yet');
  return student.id;
}

describe('the entry sheet list', () => {
  it('creates a sheet with the chosen common question and its usual limit', async () => {
    const studentId = await openList({ hasSheet: false });

    await pressButton('New entry sheet');
    await fillField('Company', 'Aoba Robotics');
    fireEvent.press(screen.getByRole('checkbox', { name: /Studies/ }));
    await pressButton('Start writing');

    await screen.findByText('Question 1 of 1');
    await waitForStoredSheets(studentId, [
      { title: 'Aoba Robotics', questions: [{ q: 'What are you studying?', a: '', characterLimit: 250 }] },
    ]);
  });

  it('duplicates a sheet with its answers', async () => {
    const studentId = await openList({ hasSheet: true });

    await pressButton('Options for Spring sheet');
    await pressButton('Duplicate');

    await screen.findByText('Spring sheet (copy)');
    const expectedSheet = { questions: [{ a: 'I bake bread.' }] };
    await waitForStoredSheets(studentId, [expectedSheet, expectedSheet]);
  });

  it('deletes a sheet after a confirmation', async () => {
    const studentId = await openList({ hasSheet: true });

    await pressButton('Options for Spring sheet');
    await pressButton('Delete');
    await confirmAction('Delete “Spring sheet”?', 'Delete');

    await screen.findByText('No entry sheets yet');
    await waitForStoredSheets(studentId, []);
  });

  it('disables creating a sheet while offline', async () => {
    await openList({ hasSheet: true });

    setIsOnline(false);

    expect(await screen.findByRole('button', { name: 'New entry sheet', disabled: true })).toBeOnTheScreen();
  });
});
