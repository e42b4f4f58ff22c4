import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { createBackendContext } from '../../dev/backend/createBackendContext';
import { createCompany, createRecruiter, createStudent } from './creators';
import { RULES_PROJECT_ID, TEST_BACKEND } from './testBackend';

// The SDK logs every denied write.
setLogLevel('silent');

const context = createBackendContext({ ...TEST_BACKEND, projectId: RULES_PROJECT_ID });
const environmentPromise = initializeTestEnvironment({
  projectId: RULES_PROJECT_ID,
  firestore: { host: TEST_BACKEND.host, port: TEST_BACKEND.ports.firestore },
});

afterAll(async () => (await environmentPromise).cleanup());

/** Creates two companies and five users with fresh IDs, and a client that is subject to the rules for each. */
export async function createRulesHarness() {
  const environment = await environmentPromise;
  const [company, otherCompany] = await Promise.all([createCompany(context), createCompany(context)]);
  const [student, otherStudent, recruiter, admin, otherRecruiter] = await Promise.all([
    createStudent(context),
    createStudent(context),
    createRecruiter(context, { companyId: company.id }),
    createRecruiter(context, { companyId: company.id, isAdmin: true }),
    createRecruiter(context, { companyId: otherCompany.id, isAdmin: true }),
  ]);

  // The library returns the compat type, which the modular functions also accept.
  const createClient = (userId: string, claims: { role?: string } = {}) =>
    environment.authenticatedContext(userId, claims).firestore() as unknown as Firestore;

  return {
    company,
    otherCompany,
    student,
    otherStudent,
    recruiter,
    admin,
    otherRecruiter,
    clients: {
      guest: environment.unauthenticatedContext().firestore() as unknown as Firestore,
      student: createClient(student.id, { role: 'student' }),
      otherStudent: createClient(otherStudent.id, { role: 'student' }),
      recruiter: createClient(recruiter.id, { role: 'recruiter' }),
      admin: createClient(admin.id, { role: 'recruiter' }),
      otherRecruiter: createClient(otherRecruiter.id, { role: 'recruiter' }),
    },
    createClient,
    /** Bypasses the rules. Pass it to the creators. */
    context,
    /** Merges `fields` into the document at `documentPath`, bypassing the rules. */
    seed: (documentPath: string, fields: object) =>
      context.firestore.doc(documentPath).set(fields, { merge: true }),
  };
}
