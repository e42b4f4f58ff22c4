import {
  type Application,
  applicationSchema,
  buildApplicationId,
  buildResumeSnapshot,
  type Posting,
  type StudentProfile,
} from '@engawa/core';
import { findDocument } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { generateId, toStoredFields } from './builders';
import { createCompany, createPosting, createRecruiter, createStudent } from './creators';

interface ApplicationParties {
  posting: Posting;
  student: StudentProfile & { phone: string };
}

export function buildApplication(
  { posting, student }: ApplicationParties,
  overrides: Partial<Application> = {},
): Application {
  return {
    id: buildApplicationId(posting.id, student.id),
    postingId: posting.id,
    postingTitle: posting.title,
    companyId: posting.companyId,
    companyName: 'Aoba Robotics',
    companyLogoKey: null,
    studentId: student.id,
    status: 'submitted',
    offerResponse: null,
    resume: buildResumeSnapshot(student, student.phone),
    entrySheet: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export async function createApplication(
  context: ServerContext,
  parties: ApplicationParties,
  overrides: Partial<Application> = {},
) {
  const application = buildApplication(parties, overrides);
  await context.firestore.doc(`applications/${application.id}`).set(toStoredFields(application));
  return application;
}

/** A company with a recruiter and an open posting, and a student who has not applied. */
export async function createHiringFixture(
  context: ServerContext,
  overrides: { posting?: Partial<Posting>; student?: Partial<StudentProfile> } = {},
) {
  const companyId = generateId('company');
  const [company, recruiter, posting, student] = await Promise.all([
    createCompany(context, { id: companyId }),
    createRecruiter(context, { companyId }),
    createPosting(context, { companyId, ...overrides.posting }),
    createStudent(context, overrides.student),
  ]);
  return { company, recruiter, posting, student };
}

/** A hiring fixture whose student has applied. */
export async function createApplicationFixture(context: ServerContext, overrides: Partial<Application> = {}) {
  const fixture = await createHiringFixture(context);
  return { ...fixture, application: await createApplication(context, fixture, overrides) };
}

export function findApplication(context: ServerContext, { posting, student }: ApplicationParties) {
  const applicationId = buildApplicationId(posting.id, student.id);
  return findDocument(context.firestore.doc(`applications/${applicationId}`), applicationSchema);
}

/** Bypasses the rules and the transitions. */
export function updateApplication(context: ServerContext, applicationId: string, fields: object) {
  return context.firestore.doc(`applications/${applicationId}`).update(fields);
}
