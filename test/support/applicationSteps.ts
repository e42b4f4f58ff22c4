import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './appSteps';
import { backendContext } from './backendContext';

export function waitForCompanyIndex(companyId: string) {
  return waitFor(async () => {
    expect((await backendContext.firestore.doc(`companySearchIndex/${companyId}`).get()).exists).toBe(true);
  });
}

/** Returns the native picker of an applicant's status. On iOS it is in a sheet, which this opens. */
async function openStatusPicker(name: string) {
  if (Platform.OS !== 'ios') return screen.findByLabelText(`Status of ${name}`);
  await pressButton(`Status of ${name}`);
  return screen.findByLabelText('New status');
}

export async function listStatusOptions(name: string) {
  const items = (await openStatusPicker(name)).props.items as { label: string }[];
  return items.map(({ label }) => label);
}

export async function pickStatus(name: string, status: string) {
  fireEvent(await openStatusPicker(name), 'valueChange', status);
  if (Platform.OS === 'ios') await pressButton('Change status');
}
