import type { Application } from '@engawa/core';
import { screen } from '@testing-library/react-native';
import { createApplicationFixture, findApplication, updateApplication } from '../../support/applications';
import { confirmAction, findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';

async function openApplication(overrides: Partial<Application> = {}) {
  const fixture = await createApplicationFixture(backendContext, overrides);
  await renderApp({ userId: fixture.student.id, url: `engawa://applications/${fixture.application.id}` });
  return fixture;
}

describe("the student's list", () => {
  it('leads to Search when it is empty', async () => {
    await renderApp({ userId: (await createStudent(backendContext)).id, url: 'engawa://applications' });

    await pressButton('Find postings');

    expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
  });

  it('shows a change of status as it happens', async () => {
    const { application, student } = await createApplicationFixture(backendContext);
    await renderApp({ userId: student.id, url: 'engawa://applications' });
    await screen.findByText('Submitted');

    await updateApplication(backendContext, application.id, { status: 'offer' });

    expect(await screen.findByText('Job offer')).toBeOnTheScreen();
  });
});

describe("the student's application", () => {
  it('shows the résumé as submitted after a later edit', async () => {
    const { application, student } = await createApplicationFixture(backendContext);
    await backendContext.firestore.doc(`studentProfiles/${student.id}`).update({ school: 'Other College' });

    await renderApp({ userId: student.id, url: `engawa://applications/${application.id}` });

    expect(await screen.findByText('Minato University · 2028')).toBeOnTheScreen();
  });

  it('explains that its company has closed', async () => {
    const { company } = await openApplication();

    await backendContext.firestore.doc(`companies/${company.id}`).update({ status: 'closed' });

    expect(await screen.findByText(/^This ended because the company/)).toBeOnTheScreen();
  });

  it('is withdrawn after a confirmation', async () => {
    const fixture = await openApplication({ status: 'interview' });

    await pressButton('Withdraw');
    await confirmAction('Withdraw this application?', 'Withdraw');

    await screen.findByText('Application withdrawn');
    expect(await findApplication(backendContext, fixture)).toMatchObject({ status: 'withdrawn' });
  });

  it('tells a withdrawing student that the company acted first', async () => {
    const { application } = await openApplication({ status: 'interview' });
    await pressButton('Withdraw');
    await updateApplication(backendContext, application.id, { status: 'offer' });

    await confirmAction('Withdraw this application?', 'Withdraw');

    expect(await screen.findByText(/Someone has just changed this application/)).toBeOnTheScreen();
  });

  it('cannot be withdrawn at a job offer', async () => {
    await openApplication({ status: 'offer' });

    await screen.findByRole('button', { name: 'Accept' });

    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  it.each([
    ['Accept', 'accepted'],
    ['Decline', 'declined'],
  ])('answers a job offer with %s', async (label, offerResponse) => {
    const fixture = await openApplication({ status: 'offer' });

    await pressButton(label);
    await confirmAction(`${label} this job offer?`, label);

    await screen.findByText(`Job offer ${offerResponse}`);
    expect(await findApplication(backendContext, fixture)).toMatchObject({ offerResponse });
  });

  it('is not shown to another student', async () => {
    const { application } = await createApplicationFixture(backendContext);
    const otherStudent = await createStudent(backendContext);

    await renderApp({ userId: otherStudent.id, url: `engawa://applications/${application.id}` });

    expect(await screen.findByText("You don't have access to this.")).toBeOnTheScreen();
  });
});
