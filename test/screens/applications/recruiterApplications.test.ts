import type { Application } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateApplicationCounts } from '../../../functions/src/applications/updateApplicationCounts';
import {
  createApplication,
  createApplicationFixture,
  createHiringFixture,
  findApplication,
  updateApplication,
} from '../../support/applications';
import { listStatusOptions, pickStatus } from '../../support/applicationSteps';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createPosting, createRecruiter, createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';

async function openTab(recruiterId: string) {
  const fileSharer = { shareFile: jest.fn(), shareText: jest.fn(), shareLink: jest.fn() };
  await renderApp({ userId: recruiterId, services: { fileSharer } });
  fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name: /^Applications/ }));
  return fileSharer;
}

async function openTabWithApplication(overrides: Partial<Application> = {}) {
  const fixture = await createApplicationFixture(backendContext, overrides);
  return { ...fixture, fileSharer: await openTab(fixture.recruiter.id) };
}

describe('the Applications tab', () => {
  it('offers to create a posting when none is published', async () => {
    const { recruiter } = await createHiringFixture(backendContext, { posting: { status: 'draft' } });

    await openTab(recruiter.id);

    expect(await screen.findByRole('button', { name: 'Create a posting' })).toBeOnTheScreen();
  });

  it('shows and counts an application as it arrives', async () => {
    const fixture = await createHiringFixture(backendContext);
    await openTab(fixture.recruiter.id);
    await screen.findByText('Nobody has applied yet');

    await createApplication(backendContext, fixture);

    expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Submitted 1' })).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const { posting } = await openTabWithApplication();
    const student = await createStudent(backendContext, { fullName: 'Riku Endo' });
    await createApplication(backendContext, { posting, student }, { status: 'rejected' });

    await pressButton('Rejected 1');

    await screen.findByText('Riku Endo');
    expect(screen.queryByText('Hana Sato')).toBeNull();
  });

  it('switches to another posting', async () => {
    const { company } = await openTabWithApplication();
    await screen.findByText('Hana Sato');
    await createPosting(backendContext, { companyId: company.id, title: 'Field tester' });

    await pressButton(/^Software engineer/);
    fireEvent.press(await screen.findByRole('radio', { name: /^Field tester/ }));

    expect(await screen.findByText('Nobody has applied yet')).toBeOnTheScreen();
  });

  it('opens on the posting with new applications instead of the newest one', async () => {
    const { application, company, recruiter } = await createApplicationFixture(backendContext);
    await updateApplicationCounts(backendContext, application);
    await createPosting(backendContext, { companyId: company.id, title: 'Field tester' });

    await openTab(recruiter.id);

    expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
  });

  it('moves to another posting when the selected one is deleted', async () => {
    const { company, recruiter } = await createHiringFixture(backendContext);
    const { id } = await createPosting(backendContext, { companyId: company.id, title: 'Field tester' });
    await openTab(recruiter.id);
    await screen.findByText('Field tester');

    await backendContext.firestore.doc(`postings/${id}`).delete();

    expect(await screen.findByText('Software engineer')).toBeOnTheScreen();
  });

  it("exports the posting's applicants as a CSV file", async () => {
    const { fileSharer } = await openTabWithApplication();

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(fileSharer.shareText).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^Applicants_Software_engineer_\d{8}\.csv$/),
        mimeType: 'text/csv',
        content: expect.stringContaining('\r\nHana Sato,さとう はな,Submitted,'),
      }),
    );
  });

  it("shows a deleted user's application without a dropdown", async () => {
    await openTabWithApplication({ resume: null });

    await screen.findByText('deleted user');

    expect(screen.queryByLabelText(/^Status of/)).toBeNull();
  });

  it('keeps the row of a malformed résumé copy, and explains it in the detail', async () => {
    const { application, recruiter } = await createApplicationFixture(backendContext);
    await updateApplication(backendContext, application.id, { 'resume.education': [1] });
    await openTab(recruiter.id);

    await pressButton(/Minato University/);

    expect(await screen.findByText("This application's documents can't be displayed.")).toBeOnTheScreen();
  });
});

describe('the status dropdown', () => {
  it('offers only the allowed transitions', async () => {
    await openTabWithApplication({ status: 'interview' });

    expect(await listStatusOptions('Hana Sato')).toEqual(['Interview', 'Job offer', 'Rejected']);
  });

  it('opens the thread at interview', async () => {
    await openTabWithApplication();

    await pickStatus('Hana Sato', 'interview');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  it.each([
    ['offer', 'Make Hana Sato a job offer?', 'Make job offer', 'Hana Sato: Job offer'],
    ['rejected', 'Reject Hana Sato?', 'Reject', 'Hana Sato: Rejected'],
  ])('confirms the status %s', async (status, title, confirmLabel, expectedMessage) => {
    const fixture = await openTabWithApplication({ status: 'interview' });

    await pickStatus('Hana Sato', status);
    await confirmAction(title, confirmLabel);

    await screen.findByText(expectedMessage);
    expect(await findApplication(backendContext, fixture)).toMatchObject({ status });
  });

  it('tells the recruiter that the student withdrew first', async () => {
    const { application } = await openTabWithApplication({ status: 'interview' });
    await pickStatus('Hana Sato', 'offer');
    await updateApplication(backendContext, application.id, { status: 'withdrawn' });

    await confirmAction('Make Hana Sato a job offer?', 'Make job offer');

    expect(await screen.findByText(/Someone has just changed this application/)).toBeOnTheScreen();
  });
});

describe("an application's detail", () => {
  it('shows the entry sheet as submitted', async () => {
    const entrySheet = {
      title: 'Sheet',
      questions: [{ q: 'Why?', a: 'I grew up on a farm.', characterLimit: null }],
    };
    const { application, recruiter } = await createApplicationFixture(backendContext, { entrySheet });
    await renderApp({ userId: recruiter.id, url: `engawa://applicants/${application.id}` });

    fireEvent.press(await screen.findByText('Entry sheet'));

    expect(await screen.findByText('I grew up on a farm.')).toBeOnTheScreen();
  });

  it('is not shown to another company', async () => {
    const { application } = await createApplicationFixture(backendContext);
    const otherCompany = await createCompany(backendContext);
    const otherRecruiter = await createRecruiter(backendContext, { companyId: otherCompany.id });

    await renderApp({ userId: otherRecruiter.id, url: `engawa://applicants/${application.id}` });

    expect(await screen.findByText("You don't have access to this.")).toBeOnTheScreen();
  });
});
