import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createPosting, createStudent } from '../../support/creators';
import { createEntrySheet } from '../../support/entrySheets';
import { createParties } from '../../support/interests';
import { openAs, queryDocuments, type WriteScenario } from './scenarioSteps';

export const DUPLICATION_SCENARIOS: Record<string, WriteScenario> = {
  "a posting's copy": {
    channel: 'transaction',
    async openScreen() {
      const { recruiter, company } = await createParties(backendContext);
      const posting = await createPosting(backendContext, { companyId: company.id });
      await openAs(recruiter, 'company/postings');
      await pressButton(`Actions for ${posting.title}`);
      return queryDocuments('postings', { companyId: company.id, status: 'draft' });
    },
    submit: () => pressButton('Duplicate'),
    successText: /\(copy\)$/,
  },
  "an entry sheet's copy": {
    channel: 'transaction',
    async openScreen() {
      const student = await createStudent(backendContext);
      await createEntrySheet(backendContext, student.id, { title: 'Spring sheet' });
      await openAs(student, 'entry-sheets');
      await pressButton('Options for Spring sheet');
      return queryDocuments(`studentProfiles/${student.id}/entrySheets`, { title: 'Spring sheet (copy)' });
    },
    submit: () => pressButton('Duplicate'),
    successText: 'Spring sheet (copy)',
  },
};
