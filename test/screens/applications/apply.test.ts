import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplication, createHiringFixture, findApplication } from '../../support/applications';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createEntrySheet, listEntrySheets } from '../../support/entrySheets';
import { createPairBlock } from '../../support/interests';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp, restartApp } from '../../support/renderApp';

const MOTIVATION_LABEL = 'Why Aoba Robotics?';
const REFUSAL_PATTERN = /can't take your application/;
const QUESTION = { q: 'Which crop would you automate?', characterLimit: 20 };

type Fixture = Awaited<ReturnType<typeof createHiringFixture>>;

function openPosting({ posting, student }: Fixture) {
  return renderApp({ userId: student.id, url: `engawa://postings/${posting.id}` });
}

async function startApplying(overrides: Parameters<typeof createHiringFixture>[1] = {}) {
  const fixture = await createHiringFixture(backendContext, overrides);
  await openPosting(fixture);
  await pressButton('Apply');
  return fixture;
}

async function reviewAndSubmit() {
  await pressButton('Review');
  await pressButton('Submit application');
  await screen.findByText('Application sent');
}

async function submitWhileBlocked() {
  const fixture = await startApplying();
  await createPairBlock(backendContext, fixture, 'recruiter');
  await pressButton('Review');
  await pressButton('Submit application');
  return fixture;
}

/** Reaches the review step with an entry sheet whose one answer is `answer`. */
async function reviewAnswer(answer: string) {
  const fixture = await createHiringFixture(backendContext);
  await createEntrySheet(backendContext, fixture.student.id, { questions: [{ ...QUESTION, a: answer }] });
  await openPosting(fixture);
  await pressButton('Apply');
  fireEvent.press(await screen.findByRole('radio', { name: /^Spring sheet/ }));
  await pressButton('Review');
  return fixture;
}

describe('the Apply button', () => {
  it('is disabled with the reason on a closed posting', async () => {
    await openPosting(await createHiringFixture(backendContext, { posting: { status: 'closed' } }));

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
    expect(screen.getByText('This posting has closed.')).toBeOnTheScreen();
  });

  it('leads to the existing application', async () => {
    const fixture = await createHiringFixture(backendContext);
    await createApplication(backendContext, fixture, { status: 'reviewing' });
    await openPosting(fixture);

    await pressButton('View application');

    expect(await screen.findByText('The company is reading your application.')).toBeOnTheScreen();
  });

  it('replaces a withdrawn application', async () => {
    const fixture = await createHiringFixture(backendContext);
    await createApplication(backendContext, fixture, { status: 'withdrawn' });
    await openPosting(fixture);

    await pressButton('Apply again');
    await reviewAndSubmit();

    expect(await findApplication(backendContext, fixture)).toMatchObject({ status: 'submitted' });
  });
});

describe('composing an application', () => {
  it('ends when the student turns out to have applied already', async () => {
    const fixture = await startApplying();
    await screen.findByRole('button', { name: 'Review' });

    await createApplication(backendContext, fixture);

    expect(await screen.findByText("You've already applied")).toBeOnTheScreen();
  });

  it("puts the rewritten motivation in the copy, and leaves the résumé's own", async () => {
    const fixture = await startApplying({ student: { motivation: 'I like machines.' } });

    await fillField(MOTIVATION_LABEL, 'I grew up on a farm.');
    await reviewAndSubmit();

    const profile = await backendContext.firestore.doc(`studentProfiles/${fixture.student.id}`).get();
    expect((await findApplication(backendContext, fixture))?.resume?.motivation).toBe('I grew up on a farm.');
    expect(profile.get('motivation')).toBe('I like machines.');
  });

  it('keeps the typed motivation across a restart', async () => {
    const { posting } = await startApplying();
    await fillField(MOTIVATION_LABEL, 'I grew up on a farm.');

    await restartApp({ url: `engawa://postings/${posting.id}` });
    await pressButton('Apply');

    expect(await screen.findByDisplayValue('I grew up on a farm.')).toBeOnTheScreen();
  });

  it('leads to the missing basic info and back', async () => {
    await startApplying({ student: { kana: '' } });
    await screen.findByText('Needed to apply: Name in kana');

    await pressButton('Fill in basic info');
    await fillField('Name in kana', 'さとう はな');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Review' })).toBeEnabled();
  });

  it("starts an entry sheet with the posting's questions", async () => {
    const { posting, student } = await startApplying({ posting: { questions: [QUESTION] } });

    await pressButton('Answer their questions');

    await screen.findByText('Question 1 of 1');
    expect(await listEntrySheets(backendContext, student.id)).toMatchObject([
      { postingId: posting.id, questions: [{ ...QUESTION, a: '' }] },
    ]);
  });
});

describe('reviewing an application', () => {
  it('tells a hidden student that the company will see them', async () => {
    await startApplying({ student: { visible: false } });

    await pressButton('Review');

    expect(await screen.findByText(/Once you apply, Aoba Robotics can see it/)).toBeOnTheScreen();
  });

  it('warns of a graduation year that the posting does not list', async () => {
    await startApplying({ posting: { gradYears: [2030] }, student: { gradYear: 2028 } });

    await pressButton('Review');

    expect(await screen.findByText(/meant for other graduation years/)).toBeOnTheScreen();
  });

  it('returns to the form with Back', async () => {
    await startApplying();
    await fillField(MOTIVATION_LABEL, 'I grew up on a farm.');
    await pressButton('Review');
    await screen.findByText('Review and send');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('I grew up on a farm.')).toBeOnTheScreen();
  });

  it('submits an entry sheet despite a warning', async () => {
    const fixture = await reviewAnswer('御社の米');
    await screen.findByText(/貴社/);

    await pressButton('Submit application');

    await screen.findByText('Application sent');
    expect((await findApplication(backendContext, fixture))?.entrySheet).toEqual({
      title: fixture.posting.title,
      questions: [{ ...QUESTION, a: '御社の米' }],
    });
  });

  it('disables submitting while an answer is over its limit', async () => {
    await reviewAnswer('a'.repeat(21));

    expect(await screen.findByRole('button', { name: 'Submit application' })).toBeDisabled();
  });

  it('disables submitting while offline', async () => {
    await startApplying();
    await pressButton('Review');

    setIsOnline(false);

    await screen.findByText("You're offline. Connect and try again.");
    expect(screen.getByRole('button', { name: 'Submit application' })).toBeDisabled();
  });

  it('disables submitting when the posting closes meanwhile', async () => {
    const { posting } = await startApplying();
    await pressButton('Review');

    await backendContext.firestore.doc(`postings/${posting.id}`).update({ status: 'closed' });

    await waitFor(() => expect(screen.getByRole('button', { name: 'Submit application' })).toBeDisabled());
  });

  it('explains a refusal without revealing a block', async () => {
    await submitWhileBlocked();

    expect(await screen.findByText(REFUSAL_PATTERN)).toBeOnTheScreen();
  });

  it('succeeds on a retry when the attempt that reported a failure was stored', async () => {
    const fixture = await submitWhileBlocked();
    await screen.findByText(REFUSAL_PATTERN);
    await createApplication(backendContext, fixture);

    await pressButton('Submit application');

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
  });
});
