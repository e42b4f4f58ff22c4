import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createInterest, createThread } from '../../support/creators';
import { createOffer, createParties, readInterest } from '../../support/interests';
import { renderApp, restartApp } from '../../support/renderApp';

async function renderForm(profile: Parameters<typeof createParties>[1] = {}) {
  const parties = await createParties(backendContext, profile);
  const url = `engawa://companies/${parties.company.id}/want-to-talk`;
  await renderApp({ userId: parties.student.id, url });
  return { parties, url };
}

describe("Company detail's main button", () => {
  it('opens the sign-up sheet for a guest', async () => {
    const company = await createCompany(backendContext);
    await renderApp({ url: `engawa://companies/${company.id}` });

    await pressButton('Want to talk');

    expect(await screen.findByText('Sign up to talk')).toBeOnTheScreen();
  });

  it('is disabled once the company has declined', async () => {
    const parties = await createParties(backendContext);
    await createInterest(backendContext, parties, { status: 'declined' });

    await renderApp({ userId: parties.student.id, url: `engawa://companies/${parties.company.id}` });

    expect(await screen.findByRole('button', { name: 'Declined' })).toBeDisabled();
  });

  it('leads to a pending offer', async () => {
    const parties = await createParties(backendContext);
    await createOffer(backendContext, parties);
    await renderApp({ userId: parties.student.id, url: `engawa://companies/${parties.company.id}` });

    await pressButton('See offer');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('opens the chat of a matched pair', async () => {
    const parties = await createParties(backendContext);
    await createThread(backendContext, parties);
    await renderApp({ userId: parties.student.id, url: `engawa://companies/${parties.company.id}` });

    await pressButton('Open chat');

    expect(await screen.findByText(/They accepted your Want to talk/)).toBeOnTheScreen();
  });
});

describe('Want to talk', () => {
  it('sends the message', async () => {
    const { parties } = await renderForm();

    await fillField('Message', 'What is a normal day like?');
    await pressButton('Send');

    await screen.findByText(/^Sent\./);
    expect(await readInterest(backendContext, parties, 'want_to_talk')).toMatchObject({
      message: 'What is a normal day like?',
    });
  });

  it('tells a hidden student that the company will see them', async () => {
    const { parties } = await renderForm({ visible: false });

    expect(
      await screen.findByText(new RegExp(`hidden.*${parties.company.name} will see it`)),
    ).toBeOnTheScreen();
  });

  it('keeps the message across a restart', async () => {
    const { url } = await renderForm();
    await fillField('Message', 'An unfinished thought');

    await restartApp({ url });

    expect(await screen.findByDisplayValue('An unfinished thought')).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the message', async () => {
    const { parties } = await renderForm();
    await fillField('Message', 'Hello');
    await createOffer(backendContext, parties);

    await pressButton('Send');

    expect(await screen.findByText(/already asked to talk/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });
});
