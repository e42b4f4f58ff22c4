import { fireEvent, screen } from '@testing-library/react-native';
import { fillField } from '../../support/appSteps';
import { setIsOnline } from '../../support/mocks/netInfo';
import { openResumeTab, openSection, pressText, waitForProfile } from '../../support/resumeScreens';

async function openBasicInfo(overrides: Parameters<typeof openResumeTab>[0] = {}) {
  const student = await openResumeTab(overrides);
  await openSection('Basic info');
  return student;
}

describe('birth date', () => {
  it('shows how an era date was read', async () => {
    await openBasicInfo();

    await fillField('Birth date', 'H17.4.1');

    expect(await screen.findByText(/^1 April 2005, age/)).toBeOnTheScreen();
  });

  it('stays as typed after it is saved', async () => {
    const student = await openBasicInfo();

    await fillField('Birth date', 'H17.4.1');

    await waitForProfile(student.id, { birthDate: '2005-04-01' });
    await screen.findByText('Saved');
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('H17.4.1');
  });

  it('gets an example when Done finds it invalid', async () => {
    await openBasicInfo();
    await fillField('Birth date', '2005/2/30');

    await pressText('Done');

    expect(await screen.findByText('Enter a date like 2005/4/1, year first')).toBeOnTheScreen();
  });

  it('marks its section on the tab while it is invalid', async () => {
    await openBasicInfo();
    await fillField('Birth date', '2005/2/30');

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByRole('button', { name: /Basic info/ })).toHaveTextContent(/Not saved/);
  });

  it('suggests the graduation year', async () => {
    const student = await openBasicInfo({ gradYear: null });
    await fillField('Birth date', '2005/4/1');

    await pressText('Use');

    await waitForProfile(student.id, { gradYear: 2027 });
  });
});

describe('postal code', () => {
  it('fills the prefecture and address', async () => {
    const student = await openBasicInfo({ prefecture: null });

    await fillField('Postal code', '〒１００－０００１');

    await waitForProfile(student.id, {
      postalCode: '1000001',
      prefecture: 'tokyo',
      address: '千代田区千代田',
    });
  });

  it('lets the student pick when it spans two prefectures', async () => {
    const student = await openBasicInfo();
    await fillField('Postal code', '4980000');

    await pressText('三重県桑名郡木曽岬町');

    await waitForProfile(student.id, { prefecture: 'mie', address: '桑名郡木曽岬町' });
  });

  it('asks before it replaces a typed address', async () => {
    await openBasicInfo({ address: '港区芝1-2-3' });

    await fillField('Postal code', '1000001');

    expect(await screen.findByText('Choose your address')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('港区芝1-2-3', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps the street number of an address in the same town', async () => {
    await openBasicInfo({ address: '千代田区千代田1-1' });

    await fillField('Postal code', '1000001');

    await screen.findByText('Add your street number below');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('千代田区千代田1-1');
  });

  it('says when no address has it', async () => {
    await openBasicInfo();

    await fillField('Postal code', '9999999');

    expect(await screen.findByText(/No address has this code/)).toBeOnTheScreen();
  });

  it('asks for the address by hand when offline', async () => {
    await openBasicInfo();
    setIsOnline(false);

    await fillField('Postal code', '1000001');

    expect(await screen.findByText(/We couldn't look it up/)).toBeOnTheScreen();
  });
});
