import { fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../../mobile/src/data/useLiveList';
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

  it('opens a sheet offline that was only listed before', async () => {
    await openList({ hasSheet: true });
    setIsOnline(false);

    fireEvent.press(screen.getByText('Spring sheet'));

    expect(await screen.findByText('Question 1 of 1')).toBeOnTheScreen();
  });

  it('opens a link to a sheet that is older than the first page', async () => {
    const { id: userId } = await createStudent(backendContext);
    const oldestSheet = await createEntrySheet(backendContext, userId, {
      title: 'Oldest sheet',
      updatedAt: 0,
    });
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createEntrySheet(backendContext, userId)));

    await renderApp({ userId, url: `engawa://entry-sheets/${oldestSheet.id}` });

    expect(await screen.findByText('Oldest sheet')).toBeOnTheScreen();
  });

  it.each(['Duplicate', 'Delete'])('disables %s while offline', async (name) => {
    await openList({ hasSheet: true });
    setIsOnline(false);

    await pressButton('Options for Spring sheet');

    expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
  });

  it('disables creating a sheet while offline', async () => {
    await openList({ hasSheet: true });

    setIsOnline(false);

    expect(await screen.findByRole('button', { name: 'New entry sheet', disabled: true })).toBeOnTheScreen();
  });
});
