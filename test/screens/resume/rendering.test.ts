import { screen } from '@testing-library/react-native';
import * as textFieldModule from '../../../mobile/src/components/TextField';
import * as progressCardModule from '../../../mobile/src/screens/resume/ProgressCard';
import { fillField } from '../../support/appSteps';
import { setIsOnline } from '../../support/mocks/netInfo';
import { openResumeTab, openSection } from '../../support/resumeScreens';

const textFieldSpy = jest.spyOn(textFieldModule, 'TextField');
const progressCardSpy = jest.spyOn(progressCardModule, 'ProgressCard');

/** Offline, so that no save comes between the keystrokes. */
async function typeSecondKeystroke() {
  await openResumeTab();
  await openSection('Basic info');
  setIsOnline(false);
  await fillField('Full name', 'S');
  await screen.findByText(/Your changes are on this phone/);
  textFieldSpy.mockClear();
  progressCardSpy.mockClear();
  await fillField('Full name', 'So');
  await screen.findByDisplayValue('So');
}

describe('a keystroke', () => {
  it('renders its own field and no other', async () => {
    await typeSecondKeystroke();

    expect(new Set(textFieldSpy.mock.calls.map(([{ label }]) => label))).toEqual(new Set(['Full name']));
  });

  it('does not render the tab behind the editor', async () => {
    await typeSecondKeystroke();

    expect(progressCardSpy).not.toHaveBeenCalled();
  });
});
