import { fireEvent, screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { updateDraft } from '../../../mobile/src/stores/draftStore';
import { fillField } from '../../support/appSteps';
import { setIsOnline } from '../../support/mocks/netInfo';
import { restartApp } from '../../support/renderApp';
import {
  getProfileReference,
  openResumeTab,
  openSection,
  pressText,
  readProfile,
  RESUME_URL,
  waitForProfile,
} from '../../support/resumeScreens';

const FIELD_LABEL = 'Your self-PR';

async function openSelfPr() {
  const student = await openResumeTab({ selfPr: 'Stored' });
  await openSection('Self-PR');
  return student;
}

function saveFromOtherDevice(studentId: string, selfPr: string) {
  return getProfileReference(studentId).update({ selfPr, 'revisions.selfPr': FieldValue.increment(1) });
}

async function createConflict() {
  const student = await openSelfPr();
  setIsOnline(false);
  await fillField(FIELD_LABEL, 'From this phone');
  await saveFromOtherDevice(student.id, 'From the other device');
  setIsOnline(true);
  await screen.findByText(/also changed on another device/);
  return student;
}

describe('autosave', () => {
  it('shows Saving and then Saved', async () => {
    const student = await openSelfPr();

    await fillField(FIELD_LABEL, 'Edited');

    expect(await screen.findByText('Saving')).toBeOnTheScreen();
    await screen.findByText('Saved');
    expect((await readProfile(student.id)).selfPr).toBe('Edited');
  });

  it('saves a second edit without a conflict with the first', async () => {
    const student = await openSelfPr();
    await fillField(FIELD_LABEL, 'First');
    await waitForProfile(student.id, { selfPr: 'First' });

    await fillField(FIELD_LABEL, 'Second');

    await waitForProfile(student.id, { selfPr: 'Second', revisions: { selfPr: 2 } });
  });

  it('writes only the fields of its section', async () => {
    const student = await openSelfPr();
    await getProfileReference(student.id).update({ fullName: 'Renamed', 'revisions.basicInfo': 1 });

    await fillField(FIELD_LABEL, 'Edited');

    await waitForProfile(student.id, { selfPr: 'Edited', fullName: 'Renamed' });
  });

  it('keeps text over the limit, marked and unsaved', async () => {
    const student = await openSelfPr();
    const longText = 'あ'.repeat(2_001);

    await fillField(FIELD_LABEL, longText);
    await restartApp({ url: RESUME_URL });
    await openSection('Self-PR');

    expect(await screen.findByText(/over the limit/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(longText);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect((await readProfile(student.id)).selfPr).toBe('Stored');
  });
});

describe('offline', () => {
  it('says that the draft is on the phone', async () => {
    await openSelfPr();
    setIsOnline(false);

    await fillField(FIELD_LABEL, 'Typed on the train');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText(/Your changes are on this phone/)).toBeOnTheScreen();
  });

  it('saves on reconnecting after a restart, without the section being opened', async () => {
    const student = await openSelfPr();
    setIsOnline(false);
    await fillField(FIELD_LABEL, 'Typed on the train');
    await restartApp();

    setIsOnline(true);

    await waitForProfile(student.id, { selfPr: 'Typed on the train' });
  });
});

describe('a refused write', () => {
  // The rules refuse every update of a profile with more than 20 revision counters.
  const revisions = Object.fromEntries(Array.from({ length: 20 }, (_value, index) => [`section${index}`, 1]));

  async function typeRefusedEdit() {
    const student = await openResumeTab({ revisions });
    await openSection('Self-PR');
    await fillField(FIELD_LABEL, 'Refused');
    await screen.findByText(/still on this phone/);
    return student;
  }

  it('keeps the draft for a return to the section', async () => {
    await typeRefusedEdit();
    fireEvent.press(screen.getByLabelText('Back'));

    await openSection('Self-PR');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Refused');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is saved by Retry once the server accepts it', async () => {
    const student = await typeRefusedEdit();
    await getProfileReference(student.id).update({ revisions: {} });

    await pressText('Retry');

    await waitForProfile(student.id, { selfPr: 'Refused' });
  });
});

describe('an edit from another device', () => {
  it('appears in a form that has nothing unsaved', async () => {
    const student = await openSelfPr();

    await saveFromOtherDevice(student.id, 'From the other device');

    expect(await screen.findByDisplayValue('From the other device')).toBeOnTheScreen();
  });

  it('and a stale draft both stay until the student chooses', async () => {
    const student = await createConflict();

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('From this phone');
    expect((await readProfile(student.id)).selfPr).toBe('From the other device');
  });

  it('can be read before the student chooses', async () => {
    await createConflict();

    await pressText('See the other version');

    expect(await screen.findByText('From the other device')).toBeOnTheScreen();
  });

  it('is replaced when the student keeps this version', async () => {
    const student = await createConflict();

    await pressText('Keep this version');
    await pressText('Replace');

    await waitForProfile(student.id, { selfPr: 'From this phone' });
  });

  it('replaces the draft when the student chooses it', async () => {
    await createConflict();

    await pressText('See the other version');
    await pressText("Use the other device's version");
    await pressText('Replace');

    expect(await screen.findByDisplayValue('From the other device')).toBeOnTheScreen();
  });

  it("is not confused with this phone's own save whose response was lost", async () => {
    const student = await openSelfPr();
    setIsOnline(false);
    await fillField(FIELD_LABEL, 'Sent, then extended');
    updateDraft('resume:selfPr', {
      unconfirmedSaves: [{ selfPr: 'Sent' }, { selfPr: 'Sent, never received' }],
    });
    await saveFromOtherDevice(student.id, 'Sent');

    setIsOnline(true);

    await waitForProfile(student.id, { selfPr: 'Sent, then extended' });
  });
});
