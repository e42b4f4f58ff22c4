import { mapValues } from 'es-toolkit/object';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createPosting, createRecruiter } from '../../support/creators';
import { createEvent } from '../../support/events';
import { createParties } from '../../support/interests';
import { openAs, queryDocuments, TYPED_TEXT, type WriteScenario } from './scenarioSteps';

interface EditedForm {
  collectionPath: string;
  /** The stored field behind `fieldLabel`. */
  field: string;
  fieldLabel: string;
  /** Returns the ID of the document that the form edits. */
  openForm: () => Promise<string>;
}

async function openAsAdmin(companyId: string, path: string) {
  await openAs(await createRecruiter(backendContext, { companyId, isAdmin: true }), path);
}

async function openCompanyForm(buttonName: RegExp) {
  const { company } = await createParties(backendContext);
  await openAsAdmin(company.id, 'company');
  await pressButton(buttonName);
  return company.id;
}

/** The forms that a company's recruiters share. */
export const EDITED_FORMS: Record<string, EditedForm> = {
  'a company page': {
    collectionPath: 'companies',
    field: 'tagline',
    fieldLabel: 'Tagline',
    openForm: () => openCompanyForm(/Edit page/),
  },
  'a company profile': {
    collectionPath: 'companies',
    field: 'overview',
    fieldLabel: 'Overview',
    openForm: () => openCompanyForm(/Company profile/),
  },
  'an edited posting': {
    collectionPath: 'postings',
    field: 'title',
    fieldLabel: 'Title',
    async openForm() {
      const { company } = await createParties(backendContext);
      const posting = await createPosting(backendContext, { companyId: company.id, status: 'closed' });
      await openAsAdmin(company.id, 'company/postings?status=closed');
      await pressButton(`Actions for ${posting.title}`);
      await pressButton('Edit');
      return posting.id;
    },
  },
  'an edited event': {
    collectionPath: 'events',
    field: 'title',
    fieldLabel: 'Title',
    async openForm() {
      const { company } = await createParties(backendContext);
      const event = await createEvent(backendContext, { companyId: company.id });
      await openAsAdmin(company.id, `events/${event.id}`);
      await pressButton('Edit');
      return event.id;
    },
  },
};

export const EDIT_SCENARIOS = mapValues(
  EDITED_FORMS,
  ({ collectionPath, field, fieldLabel, openForm }): WriteScenario => ({
    channel: 'transaction',
    openScreen: async () =>
      queryDocuments(collectionPath, { __name__: await openForm(), [field]: TYPED_TEXT }),
    fieldLabel,
    submit: () => pressButton('Save'),
    successText: /saved/i,
  }),
);
