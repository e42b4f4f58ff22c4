import { screen } from '@testing-library/react-native';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createRecruiter } from '../../support/creators';
import { createImageAsset, setLibrarySelection } from '../../support/mocks/expoImagePicker';
import { renderApp, restartApp } from '../../support/renderApp';
import { createListedCompany } from '../../support/search';

const COMPANY_TAB_URL = 'engawa://company';

async function openCompanyTab({ isAdmin }: { isAdmin: boolean }) {
  const { company } = await createListedCompany(backendContext, { tagline: 'Saved tagline' });
  const recruiter = await createRecruiter(backendContext, { companyId: company.id, isAdmin });
  await renderApp({ userId: recruiter.id, url: COMPANY_TAB_URL });
  return backendContext.firestore.doc(`companies/${company.id}`);
}

describe('the Company tab', () => {
  it('previews the page without the actions of a student', async () => {
    await openCompanyTab({ isAdmin: false });

    await pressButton('Preview as students see it');

    expect(await screen.findByText('This is your page as students see it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Want to talk|Bookmark)/ })).toBeNull();
  });

  it('lets any recruiter change the tagline', async () => {
    await openCompanyTab({ isAdmin: false });
    await pressButton(/Edit page/);

    await fillField('Tagline', 'New tagline');
    await pressButton('Save');

    expect(await screen.findByText('New tagline')).toBeOnTheScreen();
  });

  it('stores an uploaded cover without Save', async () => {
    const reference = await openCompanyTab({ isAdmin: false });
    await pressButton(/Edit page/);
    setLibrarySelection([createImageAsset()]);

    await pressButton('Add: Cover image');
    await pressButton('Choose from library');

    await screen.findByRole('button', { name: 'Replace' });
    expect((await reference.get()).get('coverKey')).toMatch(new RegExp(`^${reference.path}/`));
  });

  it('locks the profile for a recruiter who is not an admin', async () => {
    await openCompanyTab({ isAdmin: false });

    expect(await screen.findByText('Only an admin can edit this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Company profile/ })).toBeNull();
  });

  it("stores an admin's profile input in its canonical form", async () => {
    const reference = await openCompanyTab({ isAdmin: true });
    await pressButton(/Company profile/);

    await fillField('Number of staff', '１，２００名');
    await fillField('Website', 'minamo.example');
    await pressButton('Save');

    await screen.findByText('IT · Tokyo · 1,200 people');
    expect((await reference.get()).data()).toMatchObject({
      employees: 1_200,
      website: 'https://minamo.example',
    });
  });

  it('marks an invalid website beside its field', async () => {
    await openCompanyTab({ isAdmin: true });
    await pressButton(/Company profile/);

    await fillField('Website', 'our home page');
    await pressButton('Save');

    expect(await screen.findByText('Enter a link like https://example.com')).toBeOnTheScreen();
  });

  it('restores unsaved text after a restart', async () => {
    await openCompanyTab({ isAdmin: false });
    await pressButton(/Edit page/);
    await fillField('Tagline', 'Half written');

    await restartApp({ url: COMPANY_TAB_URL });
    await pressButton(/Edit page/);

    expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
  });

  it('returns to the saved text when restored changes are discarded', async () => {
    await openCompanyTab({ isAdmin: false });
    await pressButton(/Edit page/);
    await fillField('Tagline', 'Half written');
    await pressButton('Back');
    await pressButton(/Edit page/);

    await pressButton('Discard');
    await confirmAction('Discard your changes?', 'Discard');

    expect(await screen.findByDisplayValue('Saved tagline')).toBeOnTheScreen();
  });
});
