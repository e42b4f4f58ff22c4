import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { renderApp } from '../support/renderApp';
import { createListedCompany, generateKeyword } from '../support/search';
import { enterKeyword, selectOption } from '../support/searchSteps';

it('check 6: the filters IT and short internship list only matching postings', async () => {
  // Other tests share the backend, so a keyword narrows the list to these three companies.
  const tagline = generateKeyword();
  await Promise.all([
    createListedCompany(backendContext, { name: 'Minamo Labs', industry: 'it', tagline }, [
      { title: 'Data sprint', employmentType: 'short_intern' },
      { title: 'Design placement', employmentType: 'long_intern' },
      { title: 'Closed hackathon', employmentType: 'short_intern', status: 'closed' },
    ]),
    createListedCompany(backendContext, { name: 'Shiori Books', industry: 'it', tagline }, [
      { title: 'App developer', employmentType: 'full_time' },
    ]),
    createListedCompany(backendContext, { name: 'Komorebi Foods', industry: 'food', tagline }, [
      { title: 'Soup week', employmentType: 'short_intern' },
    ]),
  ]);
  await renderApp();
  await pressButton('Try it');
  await enterKeyword(tagline);
  await screen.findByText('Komorebi Foods');

  await selectOption('Industry', 'IT');
  await selectOption('Employment type', 'Short internship');

  await waitFor(() => {
    const titles = screen.getAllByText(/sprint$|placement$|hackathon$|developer$|week$/);
    expect(titles.map((title) => title.props.children)).toEqual(['Data sprint']);
    expect(screen.getAllByText(/ · Tokyo · /)).toHaveLength(1);
  });
  expect(screen.getByText('Minamo Labs')).toBeOnTheScreen();
});
