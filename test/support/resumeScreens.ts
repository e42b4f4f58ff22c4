import { type StudentProfile, studentProfileSchema } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requireDocument } from '../../functions/src/runtime/documents';
import type { Services } from '../../mobile/src/services/Services';
import { backendContext } from './backendContext';
import { createStudent } from './creators';
import { renderApp } from './renderApp';

export const RESUME_URL = 'engawa://resume';

/** Launches the app on the Résumé tab, as a new student with these profile fields. */
export async function openResumeTab(overrides: Partial<StudentProfile> = {}, services?: Partial<Services>) {
  const student = await createStudent(backendContext, overrides);
  await renderApp({ userId: student.id, url: RESUME_URL, services });
  await screen.findByText(/sections done/);
  return student;
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function openSection(title: string) {
  await pressText(title);
  await screen.findByLabelText('Done');
}

export function getProfileReference(studentId: string) {
  return backendContext.firestore.doc(`studentProfiles/${studentId}`);
}

export function readProfile(studentId: string) {
  return requireDocument(getProfileReference(studentId), studentProfileSchema);
}

export function waitForProfile(studentId: string, expectedFields: object) {
  return waitFor(async () => expect(await readProfile(studentId)).toMatchObject(expectedFields));
}

/** A printer and a share sheet that record their calls. */
export function createExportServices() {
  return {
    pdfPrinter: {
      loadJpegDataUrl: jest.fn((_url: string) => Promise.resolve('data:image/jpeg;base64,PHOTO')),
      printToFile: jest.fn((_html: string) => Promise.resolve('file:///printed.pdf')),
      deleteFile: jest.fn(),
    },
    fileSharer: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn(),
      shareLink: jest.fn(),
    },
  };
}
