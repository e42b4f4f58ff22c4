import type { EntrySheet } from '@engawa/core';
import { screen, waitFor } from '@testing-library/react-native';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { createEntrySheet, listEntrySheets } from '../../support/entrySheets';
import { renderApp } from '../../support/renderApp';

/** Opens the editor on `sheet`, as a new student who also has `otherSheets`. */
export async function openEntrySheet(
  sheet: Partial<EntrySheet> = {},
  otherSheets: Partial<EntrySheet>[] = [],
) {
  const { id: studentId } = await createStudent(backendContext);
  const { id: entrySheetId } = await createEntrySheet(backendContext, studentId, sheet);
  await Promise.all(otherSheets.map((otherSheet) => createEntrySheet(backendContext, studentId, otherSheet)));
  const url = `engawa://entry-sheets/${entrySheetId}`;
  await renderApp({ userId: studentId, url });
  await screen.findByLabelText('Your answer');
  return { studentId, entrySheetId, url };
}

/** Waits until the student's stored sheets match `expectedSheets`. */
export function waitForStoredSheets(studentId: string, expectedSheets: object[]) {
  return waitFor(
    async () => expect(await listEntrySheets(backendContext, studentId)).toMatchObject(expectedSheets),
    { interval: 200 },
  );
}
