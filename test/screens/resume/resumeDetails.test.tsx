import { companyProfileViewSchema } from '@engawa/core';
import { screen } from '@testing-library/react-native';
import { ResumeDetails } from '../../../mobile/src/screens/resume/ResumeDetails';
import { renderComponent } from '../../components/renderComponent';
import { buildPrintableResume } from '../../support/buildPrintableResume';

const { resume } = buildPrintableResume({
  birthDate: '2005-04-01',
  motivation: 'I like your robots.',
  criteria: ['small_team', 'Near the sea'],
  workHistory: [{ id: 'job', employer: 'Komorebi Foods', position: 'Intern', from: '2025-06-01', to: null }],
});

describe('ResumeDetails', () => {
  it.each(['1 April 2005', '090-1234-5678', 'I like your robots.'])('shows %s of a snapshot', (text) => {
    renderComponent(<ResumeDetails resume={resume} />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each(['Small team', 'Near the sea', 'Jun 2025 – present · Intern'])(
    "shows %s of a company's view",
    (text) => {
      renderComponent(
        <ResumeDetails resume={companyProfileViewSchema.parse({ ...resume, id: 'student' })} />,
      );

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('leaves out an empty section', () => {
    renderComponent(<ResumeDetails resume={resume} />);

    expect(screen.queryByText('Qualifications')).toBeNull();
  });
});
