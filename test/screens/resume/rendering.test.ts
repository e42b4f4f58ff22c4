import { screen } from '@testing-library/react-native';
import * as progressCardModule from '../../../mobile/src/screens/resume/ProgressCard';
import { fillField } from '../../support/appSteps';
import { setIsOnline } from '../../support/mocks/netInfo';
import { clearRenders, listRenderedFieldLabels } from '../../support/renderProbe';
import { openResumeTab, openSection } from '../../support/resumeScreens';

const progressCardSpy = jest.spyOn(progressCardModule, 'ProgressCard');

/** Offline, so that no save comes between the keystrokes. */
async function typeSecondKeystroke() {
  await openResumeTab();
  await openSection('Basic info');
  setIsOnline(false);
  await fillField('Full name', 'S');
  await screen.findByText(/Your changes are on this phone/);
  clearRenders();
  progressCardSpy.mockClear();
  await fillField('Full name', 'So');
  await screen.findByDisplayValue('So');
}

describe('a keystroke', () => {
  it('renders its own field and no other', async () => {
    await typeSecondKeystroke();

    expect(listRenderedFieldLabels()).toEqual(['Full name']);
  });

  it('does not render the tab behind the editor', async () => {
    await typeSecondKeystroke();

    expect(progressCardSpy).not.toHaveBeenCalled();
  });
});
