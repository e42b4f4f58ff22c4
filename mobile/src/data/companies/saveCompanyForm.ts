import { type Company, companySchema } from '@engawa/core';
import { doc } from 'firebase/firestore';
import type { DraftFields } from '../../stores/draftStore';
import type { Backend } from '../backend';
import { commitWrite, requireDocument } from '../documents';
import { assertNoEditConflict, type BaseValues } from '../drafts/editConflict';
import type { CompanyUpdate } from './useUpdateCompany';

interface CompanyEdit {
  companyId: string;
  fields: CompanyUpdate;
  baseValues: BaseValues;
  /** Picks the form's own fields, so that a change to any other is no conflict. */
  buildFormValues: (company: Company) => DraftFields;
}

export function saveCompanyForm(
  backend: Backend,
  { companyId, fields, baseValues, buildFormValues }: CompanyEdit,
): Promise<void> {
  const reference = doc(backend.firestore, `companies/${companyId}`);
  return commitWrite(backend, async (transaction) => {
    const company = await requireDocument(transaction, reference, companySchema);
    assertNoEditConflict(baseValues, buildFormValues(company), buildFormValues({ ...company, ...fields }));
    transaction.update(reference, fields);
  });
}
