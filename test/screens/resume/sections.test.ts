import { fireEvent, screen } from '@testing-library/react-native';
import { SUGGESTED_CRITERIA } from '@engawa/core';
import { fillField } from '../../support/appSteps';
import { openResumeTab, openSection, pressText, waitForProfile } from '../../support/resumeScreens';

describe('the Résumé tab', () => {
  it('opens the next incomplete section from the progress card', async () => {
    await openResumeTab();

    await pressText(/^Next: your education/);

    expect(await screen.findByText('Add a school')).toBeOnTheScreen();
  });

  it.each(['Work history', 'Qualifications'])('counts %s as done after None', async (title) => {
    await openResumeTab();
    await openSection(title);

    await pressText('None');
    await pressText('Done');

    expect(await screen.findByText('2 of 7 sections done')).toBeOnTheScreen();
  });
});

describe('education', () => {
  it('dates a new row by the birth date', async () => {
    const student = await openResumeTab({ birthDate: '2005-04-02' });
    await openSection('Education');

    await pressText('High school');
    await fillField('School and faculty', '青嵐高等学校');

    await waitForProfile(student.id, {
      education: [{ school: '青嵐高等学校', from: '2021-04-01', to: '2024-03-01' }],
    });
  });

  it('saves a suggested university row without typing', async () => {
    const student = await openResumeTab({ school: '青嵐大学', faculty: '経済学部' });
    await openSection('Education');

    await pressText('University');

    await waitForProfile(student.id, { education: [{ school: '青嵐大学 経済学部' }] });
  });

  it('removes a row after a confirmation', async () => {
    const period = { from: '2021-04-01', to: '2024-03-01' };
    const education = [
      { id: 'first', school: 'First', ...period },
      { id: 'second', school: 'Second', ...period },
    ];
    const student = await openResumeTab({ education });
    await openSection('Education');

    fireEvent.press(screen.getByLabelText('Remove School 1'));
    await pressText('Remove');

    await waitForProfile(student.id, { education: [education[1]] });
  });

  it('offers no further row at 30', async () => {
    const education = Array.from({ length: 30 }, (_value, index) => ({
      id: `row-${index}`,
      school: 'School',
      from: '2021-04-01',
      to: null,
    }));
    await openResumeTab({ education });

    await openSection('Education');

    expect(screen.getByText('You can add up to 30 rows.')).toBeOnTheScreen();
    expect(screen.queryByText('Add a school')).toBeNull();
  });
});

describe('work history', () => {
  it('replaces None with an ongoing job', async () => {
    const student = await openResumeTab({ hasNoWorkHistory: true });
    await openSection('Work history');

    await pressText('Add a job');
    await fillField('Employer', 'Komorebi Foods');
    await fillField('Started', '2025/6');

    await waitForProfile(student.id, {
      hasNoWorkHistory: false,
      workHistory: [{ employer: 'Komorebi Foods', from: '2025-06-01', to: null }],
    });
  });
});

describe('qualifications', () => {
  it('saves a suggestion under its official name', async () => {
    const student = await openResumeTab();
    await openSection('Qualifications');
    await pressText('Add a qualification');
    await fillField('Name', '英検2級');

    await pressText('実用英語技能検定2級');
    await fillField('Obtained', 'R6.7');

    await waitForProfile(student.id, {
      qualifications: [{ name: '実用英語技能検定2級', obtained: '2024-07-01' }],
    });
  });
});

describe('self-PR', () => {
  it('counts an emoji sequence as one character', async () => {
    await openResumeTab();
    await openSection('Self-PR');

    await fillField('Your self-PR', '𠮷👨‍👩‍👧‍👦');

    expect(await screen.findByText('2 / 2,000')).toBeOnTheScreen();
  });

  it('sets no maxLength, which would cut off Japanese composition', async () => {
    await openResumeTab();

    await openSection('Self-PR');

    expect(screen.getByLabelText('Your self-PR')).not.toHaveProp('maxLength');
  });
});

describe('job-hunt status', () => {
  it('saves the chosen status', async () => {
    const student = await openResumeTab();
    await openSection('Job-hunt status');

    await pressText('Interviewing');

    await waitForProfile(student.id, { jobHuntStatus: 'interviewing' });
  });
});

describe('choice criteria', () => {
  it("saves a suggestion and the student's own", async () => {
    const student = await openResumeTab();
    await openSection('Choice criteria');

    await pressText('Remote work');
    await fillField('In your own words', 'Near the sea');
    await pressText('Add');

    expect(await screen.findByRole('button', { name: 'Near the sea', selected: true })).toBeOnTheScreen();
    await waitForProfile(student.id, { criteria: ['remote_work', 'Near the sea'] });
  });

  it('refuses an eleventh', async () => {
    await openResumeTab({ criteria: SUGGESTED_CRITERIA.slice(0, 10) });
    await openSection('Choice criteria');

    await pressText('No relocation');

    expect(await screen.findByText('Choose up to 10')).toBeOnTheScreen();
  });
});

describe('motivation and requests', () => {
  it('saves both', async () => {
    const student = await openResumeTab();
    await openSection('Motivation and requests');

    await fillField('Motivation', 'I like your robots.');
    await fillField('Requests', 'Osaka office');

    await waitForProfile(student.id, { motivation: 'I like your robots.', requests: 'Osaka office' });
  });
});
