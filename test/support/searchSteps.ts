import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from './appSteps';

export function enterKeyword(keyword: string) {
  return fillField('Company, job or keyword', keyword);
}

/** Opens a filter chip or a select field, and picks from its single-choice sheet. */
export async function selectOption(controlLabel: string, optionLabel: string) {
  await pressButton(controlLabel);
  fireEvent.press(await screen.findByRole('radio', { name: optionLabel }));
}
