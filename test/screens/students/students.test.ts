import type { StudentProfile } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateStudentIndex } from '../../../functions/src/students/updateStudentIndex';
import { createApplicationFixture } from '../../support/applications';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { generateId } from '../../support/builders';
import { createInterest, createStudent } from '../../support/creators';
import { createOffer, createParties } from '../../support/interests';
import { renderApp } from '../../support/renderApp';

/** Searches for a school that one student attends, and waits until a newer student of another school is gone. */
async function renderSearchResult(profile: Partial<StudentProfile> = {}) {
  const [school, otherSchool] = [generateId('school'), generateId('school')];
  const { student, recruiter } = await createParties(backendContext, { school, ...profile });
  const otherStudent = await createStudent(backendContext, { school: otherSchool });
  await Promise.all([student, otherStudent].map(({ id }) => updateStudentIndex(backendContext, id)));
  await renderApp({ userId: recruiter.id });
  await fillField('School or keyword', school);
  return waitFor(() => {
    expect(screen.queryByText(new RegExp(otherSchool))).toBeNull();
    return screen.getByText(new RegExp(school));
  });
}

describe('Students', () => {
  it('opens the profile of a student found by school', async () => {
    fireEvent.press(await renderSearchResult());

    expect(await screen.findByRole('button', { name: 'Send offer', disabled: false })).toBeOnTheScreen();
  });

  it('offers to clear the filters when no student matches them', async () => {
    await renderSearchResult({ jobHuntStatus: 'searching' });

    await pressButton('Status');
    fireEvent.press(await screen.findByRole('radio', { name: 'Finished' }));
    await pressButton('Clear filters');

    expect(screen.getByLabelText('School or keyword')).toHaveDisplayValue('');
  });

  it('opens the chat when a Want to talk is accepted', async () => {
    const parties = await createParties(backendContext);
    await createInterest(backendContext, parties);
    await renderApp({ userId: parties.recruiter.id });

    fireEvent.press(await screen.findByRole('tab', { name: 'Want to talk · 1' }));
    await pressButton('Accept');

    expect(await screen.findByText(/You accepted their Want to talk/)).toBeOnTheScreen();
  });

  it("shows a deleted student's Want to talk without their name", async () => {
    const parties = await createParties(backendContext);
    await createInterest(backendContext, parties, {
      studentName: '',
      message: '',
      status: 'expired',
      closureReason: 'student_deleted',
    });

    await renderApp({ userId: parties.recruiter.id, url: 'engawa://students?segment=want_to_talk' });

    expect(await screen.findByText('deleted user')).toBeOnTheScreen();
  });

  it('lists a sent offer as waiting', async () => {
    const parties = await createParties(backendContext);
    await createOffer(backendContext, parties);

    await renderApp({ userId: parties.recruiter.id, url: 'engawa://students?segment=offer' });

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  });
});

describe("a student's profile", () => {
  it('is not available for a hidden student', async () => {
    const { student, recruiter } = await createParties(backendContext, { visible: false });

    await renderApp({ userId: recruiter.id, url: `engawa://students/${student.id}` });

    expect(await screen.findByText('Profile not available')).toBeOnTheScreen();
  });

  it('offers Accept in place of Send offer while their Want to talk is pending', async () => {
    const parties = await createParties(backendContext, { visible: false });
    await createInterest(backendContext, parties);

    await renderApp({ userId: parties.recruiter.id, url: `engawa://students/${parties.student.id}` });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send offer' })).toBeNull();
  });

  it("lists their application to the recruiter's company", async () => {
    const { student, recruiter, posting } = await createApplicationFixture(backendContext);

    await renderApp({ userId: recruiter.id, url: `engawa://students/${student.id}` });

    expect(await screen.findByText(posting.title)).toBeOnTheScreen();
  });

  it("omits contact details from the student's own preview", async () => {
    const { student } = await createParties(backendContext, {
      selfPr: 'I repair bicycles.',
      email: 'hana@example.com',
    });

    await renderApp({ userId: student.id, url: 'engawa://profile-preview' });

    expect(await screen.findByText('I repair bicycles.')).toBeOnTheScreen();
    expect(screen.queryByText(/hana@example.com/)).toBeNull();
  });
});

describe('Send offer', () => {
  async function renderForm(monthlyLimit: number) {
    const { company, student, recruiter } = await createParties(backendContext);
    await backendContext.firestore.doc(`offerQuotas/${company.id}`).set({ monthlyLimit });
    await renderApp({ userId: recruiter.id, url: `engawa://students/${student.id}/offer` });
  }

  it('shows how many offers the month has left', async () => {
    await renderForm(7);

    expect(await screen.findByText('7 offers left this month')).toBeOnTheScreen();
  });

  it('is disabled when none is left', async () => {
    await renderForm(0);

    await screen.findByText(/^No offers left/);

    expect(screen.getByRole('button', { name: 'Send offer' })).toBeDisabled();
  });

  it('keeps and marks a message over 1,000 characters', async () => {
    await renderForm(7);

    await fillField('Message', 'あ'.repeat(1_001));

    expect(await screen.findByText(/1 over/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('あ'.repeat(1_001));
  });
});
