import { fireEvent, screen } from '@testing-library/react-native';
import { readVerificationCode } from './testBackend';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From the phone step to the code step. Returns the code in the SMS. */
export async function submitPhoneNumber(phone: string) {
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  return (await readVerificationCode(phone))!;
}

export async function verifyPhoneNumber(phone: string) {
  await fillField('6-digit code', await submitPhoneNumber(phone));
}

export function findSelectedTab(name: RegExp) {
  return screen.findByRole(/^(tab|button)$/, { name, selected: true });
}

/** The dialog is rendered last, so its button is the last with `confirmLabel`. */
export async function confirmAction(title: string, confirmLabel: string) {
  await screen.findByText(title);
  fireEvent.press(screen.getAllByRole('button', { name: confirmLabel }).at(-1)!);
}
