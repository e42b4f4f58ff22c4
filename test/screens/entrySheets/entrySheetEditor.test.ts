import { screen } from '@testing-library/react-native';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { setIsOnline } from '../../support/mocks/netInfo';
import { restartApp } from '../../support/renderApp';
import { openEntrySheet, waitForStoredSheets } from './entrySheetSteps';

jest.mock('react-native-webview', () => require('../../support/mocks/editorWebView'));

const TWO_QUESTIONS = [
  { q: 'First?', a: 'One', characterLimit: 5 },
  { q: 'Second?', a: 'Two', characterLimit: null },
];

describe('the entry sheet editor', () => {
  it('saves an answer as plain text with its paragraphs', async () => {
    const { studentId } = await openEntrySheet();

    await fillField('Your answer', '<b>&"</b>\n\n　二段落目');

    await waitForStoredSheets(studentId, [{ questions: [{ a: '<b>&"</b>\n\n　二段落目' }] }]);
  });

  it('counts characters as a person does', async () => {
    await openEntrySheet();

    await fillField('Your answer', '𠮷👨‍👩‍👧‍👦');

    expect(await screen.findByText('2 / 120')).toBeOnTheScreen();
  });

  it('keeps an answer that is over its limit, and marks it', async () => {
    const { studentId } = await openEntrySheet({ questions: TWO_QUESTIONS });

    await fillField('Your answer', '1234567');

    await screen.findByText('2 characters over the limit. Shorten it to send it.');
    await waitForStoredSheets(studentId, [{ questions: [{ a: '1234567' }, { a: 'Two' }] }]);
  });

  it('writes to the question that is shown', async () => {
    const { studentId } = await openEntrySheet({ questions: TWO_QUESTIONS });

    await pressButton('Next question');
    await fillField('Your answer', 'Changed');

    await waitForStoredSheets(studentId, [{ questions: [{ a: 'One' }, { a: 'Changed' }] }]);
  });

  it('leaves the answer intact when the sheet is closed and reopened without an edit', async () => {
    const { studentId, url } = await openEntrySheet();

    await restartApp({ url });

    await screen.findByDisplayValue('I bake bread.');
    await waitForStoredSheets(studentId, [{ revision: 1, questions: [{ a: 'I bake bread.' }] }]);
  });

  it('saves an answer that was typed offline before a restart', async () => {
    const { studentId, url } = await openEntrySheet();
    setIsOnline(false);
    await fillField('Your answer', 'Typed on the train');
    await screen.findByText('Not saved');

    await restartApp({ url });
    setIsOnline(true);

    await screen.findByDisplayValue('Typed on the train');
    await waitForStoredSheets(studentId, [{ questions: [{ a: 'Typed on the train' }] }]);
  });

  it('shows an edit from another device', async () => {
    const { studentId, entrySheetId } = await openEntrySheet();

    await backendContext.firestore
      .doc(`studentProfiles/${studentId}/entrySheets/${entrySheetId}`)
      .update({ revision: 2, questions: TWO_QUESTIONS });

    expect(await screen.findByDisplayValue('One')).toBeOnTheScreen();
  });
});

describe('the entry sheet review', () => {
  it('adds a question with a limit as it was copied from a form', async () => {
    const { studentId } = await openEntrySheet();

    await pressButton('All questions');
    await pressButton('Add a question');
    await fillField('Question', 'Your dream?');
    await fillField('Character limit', '３００字以内');
    await pressButton('Save');

    await screen.findByText('Check your answers');
    await waitForStoredSheets(studentId, [
      { questions: [{}, { q: 'Your dream?', a: '', characterLimit: 300 }] },
    ]);
  });

  it('keeps the answer of an edited question', async () => {
    const { studentId } = await openEntrySheet();

    await pressButton('All questions');
    await pressButton('Options for question 1');
    await pressButton('Edit question');
    await fillField('Character limit', '');
    await pressButton('Save');

    await waitForStoredSheets(studentId, [{ questions: [{ a: 'I bake bread.', characterLimit: null }] }]);
  });

  it('moves a question up with its answer', async () => {
    const { studentId } = await openEntrySheet({ questions: TWO_QUESTIONS });

    await pressButton('All questions');
    await pressButton('Options for question 2');
    await pressButton('Move up');

    await waitForStoredSheets(studentId, [{ questions: [...TWO_QUESTIONS].reverse() }]);
  });

  it('removes a question after a confirmation', async () => {
    const { studentId } = await openEntrySheet({ questions: TWO_QUESTIONS });

    await pressButton('All questions');
    await pressButton('Options for question 1');
    await pressButton('Remove question');
    await confirmAction('Remove this question?', 'Delete');

    await waitForStoredSheets(studentId, [{ questions: [{ q: 'Second?', a: 'Two' }] }]);
  });
});
