import { screen } from '@testing-library/react-native';
import { Button } from '../../../mobile/src/components/Button';
import type { DateTimePickerProps } from '../../../mobile/src/services/meetings/DateTimePicker';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMeeting } from '../../support/chat';
import { createRecruiter } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { openChat } from '../chat/chatSteps';

const PICKED_TIME = new Date('2099-01-13T10:00').getTime();

function DateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <Button label="Pick" onPress={() => onConfirm(PICKED_TIME)} />;
}

async function openForm() {
  const chat = await createChat(backendContext);
  await openChat(chat.recruiter.id, chat.thread.id, { services: { DateTimePicker } });
  await pressButton('Suggest times');
  return chat;
}

async function pickTime(label: string) {
  await pressButton(label);
  await pressButton('Pick');
}

describe('suggesting times', () => {
  it('returns to the chat, which shows the proposal', async () => {
    await openForm();

    await fillField('Meeting link', 'https://meet.example/aoba');
    await pickTime('Time 1');
    await pressButton('Add a time');
    await pressButton('Send times');

    expect(await screen.findByText('Waiting for their pick')).toBeOnTheScreen();
    expect(screen.getByText('Wed 14 Jan, 10:00')).toBeOnTheScreen();
  });

  it('asks for the link', async () => {
    await openForm();

    await pressButton('Send times');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it("marks a time that overlaps the recruiter's own meeting", async () => {
    const chat = await openForm();
    await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: PICKED_TIME });
    await screen.findByText('Meeting confirmed', { includeHiddenElements: true });

    await pickTime('Time 1');

    expect(await screen.findByText('You have another meeting then')).toBeOnTheScreen();
  });

  it('offers no sixth time', async () => {
    await openForm();

    for (let timeCount = 1; timeCount < 5; timeCount++) await pressButton('Add a time');

    expect(screen.queryByRole('button', { name: 'Add a time' })).not.toBeOnTheScreen();
  });
});

describe('Upcoming meetings', () => {
  it("lists a colleague's confirmed meeting and no proposal", async () => {
    const chat = await createChat(backendContext);
    const colleague = await createRecruiter(backendContext, { companyId: chat.company.id });
    await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: PICKED_TIME });
    await createMeeting(backendContext, chat, { proposedTimes: [PICKED_TIME] });
    await renderApp({ userId: colleague.id, url: 'engawa://talk' });

    await pressButton('Upcoming meetings');

    expect(await screen.findAllByText('Hosted by Ken Mori')).toHaveLength(1);
  });
});
