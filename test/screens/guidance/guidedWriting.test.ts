import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { resume } from '../../../mobile/src/i18n/en/resume';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { openEntrySheet, waitForStoredSheets } from '../entrySheets/entrySheetSteps';

jest.mock('react-native-webview', () => require('../../support/mocks/editorWebView'));

const UNANSWERED_SHEET = { questions: [{ q: 'What are your hobbies?', a: '', characterLimit: 120 }] };

async function answerPrompts(answers: string[]) {
  await screen.findByText('For example');
  for (const [index, answer] of answers.entries()) {
    await fillField('Your answer', answer);
    await pressButton(index < answers.length - 1 ? 'Next' : 'See my draft');
  }
}

describe('the prompts', () => {
  it('turn four answers into the answer of an entry sheet', async () => {
    const { studentId } = await openEntrySheet(UNANSWERED_SHEET);

    await pressButton('Draft it with four questions');
    await answerPrompts(['I run', 'A friend took me', 'Twice a week', 'I sleep well']);
    await pressButton('Use this draft');

    const expectedAnswer = 'I run. A friend took me. Twice a week. I sleep well.';
    await screen.findByDisplayValue(expectedAnswer);
    await waitForStoredSheets(studentId, [{ questions: [{ a: expectedAnswer }] }]);
  });

  it('turn four answers into the self-PR of the résumé', async () => {
    const student = await createStudent(backendContext);
    await renderApp({ userId: student.id, url: 'engawa://resume' });

    await pressButton(/^Self-PR/);
    await pressButton(new RegExp(resume.guide.title));
    await answerPrompts(['粘り強さです', '部活で', '毎朝走りました', '続けます']);
    await pressButton('Use this draft');

    await waitFor(async () => {
      const profile = await backendContext.firestore.doc(`studentProfiles/${student.id}`).get();
      expect(profile.get('selfPr')).toBe('粘り強さです。部活で。毎朝走りました。続けます。');
    });
  });

  it('ask before they replace an answer', async () => {
    await openEntrySheet();

    await pressButton('Draft it with four questions');
    await answerPrompts(['I run', '', '', '']);
    await pressButton('Use this draft');

    expect(await screen.findByText('Replace what you wrote?')).toBeOnTheScreen();
  });

  it('offer no draft when none is answered', async () => {
    await openEntrySheet(UNANSWERED_SHEET);

    await pressButton('Draft it with four questions');
    await answerPrompts(['', '', '', '']);

    expect(await screen.findByRole('button', { name: 'Use this draft' })).toBeDisabled();
  });

  it('keep their answers when the student leaves and returns', async () => {
    await openEntrySheet(UNANSWERED_SHEET);
    await pressButton('Draft it with four questions');
    await screen.findByText('For example');
    await fillField('Your answer', 'I run');

    fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1)!);
    await pressButton('Draft it with four questions');

    expect(await screen.findByDisplayValue('I run')).toBeOnTheScreen();
  });
});

describe('an earlier answer', () => {
  const earlierSheet = {
    companyName: 'Shiori Books',
    questions: [{ q: 'Why us?', a: 'I love Shiori Books.', characterLimit: null }],
  };

  it('replaces the present one after a confirmation', async () => {
    await openEntrySheet({}, [earlierSheet]);

    await pressButton('Reuse an earlier answer');
    await pressButton(/I love Shiori Books/);
    await confirmAction('Replace what you wrote?', 'Replace');

    expect(await screen.findByDisplayValue('I love Shiori Books.')).toBeOnTheScreen();
  });

  it('raises a warning when it names the company that it was written for', async () => {
    await openEntrySheet({ ...UNANSWERED_SHEET, companyName: 'Minamo Labs' }, [earlierSheet]);

    await pressButton('Reuse an earlier answer');
    await pressButton(/I love Shiori Books/);

    expect(await screen.findByText(/^This names Shiori Books/)).toBeOnTheScreen();
  });
});
