import type { Interest } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { confirmAction, findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createInterest } from '../../support/creators';
import { createOffer, createParties, readInterest } from '../../support/interests';
import { setIsOnline } from '../../support/mocks/netInfo';
import { openUrl, renderApp } from '../../support/renderApp';

async function renderOffer(overrides: Partial<Interest> = {}) {
  const parties = await createParties(backendContext);
  await createOffer(backendContext, parties, overrides);
  await renderApp({ userId: parties.student.id, url: 'engawa://offers' });
  await screen.findByText(parties.company.name);
  return parties;
}

describe('Offers', () => {
  it('shows a pending offer with its message, sender and time left', async () => {
    await renderOffer();

    expect(screen.getByText('Shall we talk?')).toBeOnTheScreen();
    expect(screen.getByText('Today · expires in 30 days')).toBeOnTheScreen();
    expect(await screen.findByText('Ken Mori · Recruiting lead')).toBeOnTheScreen();
  });

  it('counts a pending offer on the tab', async () => {
    await renderOffer();

    expect(await findSelectedTab(/^Offers, 1$/)).toBeOnTheScreen();
  });

  it('celebrates the match on accepting', async () => {
    const { company } = await renderOffer();

    await pressButton('Accept');

    expect(await screen.findByText(`Say hello to ${company.name}.`)).toBeOnTheScreen();
  });

  it('leaves the student on the screen that they opened while accepting', async () => {
    await renderOffer();
    const acceptButton = await screen.findByRole('button', { name: 'Accept' });

    fireEvent.press(acceptButton);
    openUrl('engawa://bookmarks');

    await screen.findByText("It's a match!");
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('declines after one confirmation', async () => {
    const parties = await renderOffer();

    await pressButton('Decline');
    await confirmAction('Decline this offer?', 'Yes, decline');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull());
    expect(await readInterest(backendContext, parties, 'offer')).toMatchObject({ status: 'declined' });
  });

  it('shows an offer past expiresAt as expired, without buttons', async () => {
    await renderOffer({ expiresAt: Date.now() - 1 });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('disables Accept offline', async () => {
    await renderOffer();

    setIsOnline(false);

    expect(await screen.findByRole('button', { name: 'Accept', disabled: true })).toBeOnTheScreen();
  });

  it('lists a sent Want to talk in the second segment', async () => {
    const parties = await createParties(backendContext);
    await createInterest(backendContext, parties);
    await renderApp({ userId: parties.student.id, url: 'engawa://offers' });
    await screen.findByText('No offers yet');

    fireEvent.press(screen.getByRole('tab', { name: 'Sent want-to-talk' }));

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  });

  it('tells a hidden student why there are no offers', async () => {
    const { student } = await createParties(backendContext, { visible: false });

    await renderApp({ userId: student.id, url: 'engawa://offers' });

    expect(await screen.findByText('Your profile is hidden')).toBeOnTheScreen();
  });
});
