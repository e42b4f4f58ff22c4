import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/components/renderComponent';
import { FilterChip } from './FilterChip';

const OPTIONS = ['Tokyo', 'Kyoto', 'Osaka'].map((label) => ({ value: label.toLowerCase(), label }));

function LocationFilter({ initialValues }: { initialValues: string[] }) {
  const [values, setValues] = useState(initialValues);
  return (
    <FilterChip
      label="Location"
      options={OPTIONS}
      selectedValues={values}
      onChange={setValues}
      maxSelectionCount={2}
    />
  );
}

describe('FilterChip', () => {
  it('shows the first selected label and the count of the others', async () => {
    renderComponent(<LocationFilter initialValues={[]} />);
    fireEvent.press(screen.getByRole('button', { name: 'Location' }));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Kyoto' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Osaka' }));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByRole('button', { name: 'Kyoto +1' })).toBeOnTheScreen();
  });

  it('disables only unselected options at maxSelectionCount', async () => {
    renderComponent(<LocationFilter initialValues={['tokyo', 'kyoto']} />);

    fireEvent.press(screen.getByRole('button', { name: 'Tokyo +1' }));

    expect(await screen.findByRole('checkbox', { name: 'Osaka' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Kyoto' })).toBeEnabled();
  });

  it('clears the selection from the chip', () => {
    renderComponent(<LocationFilter initialValues={['tokyo']} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear Tokyo' }));

    expect(screen.getByRole('button', { name: 'Location' })).toBeOnTheScreen();
  });
});
