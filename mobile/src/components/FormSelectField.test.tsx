import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderComponent } from '../../../test/components/renderComponent';
import { FormSelectField } from './FormSelectField';

const OPTIONS = [
  { value: 2027, label: 'Class of 2027' },
  { value: 2028, label: 'Class of 2028' },
];

function YearForm({ isOptional = false }) {
  const { control } = useForm({ defaultValues: { year: 2027 } });
  return (
    <FormSelectField control={control} name="year" label="Year" options={OPTIONS} isOptional={isOptional} />
  );
}

function openOptions(isOptional: boolean) {
  renderComponent(<YearForm isOptional={isOptional} />);
  fireEvent.press(screen.getByRole('button', { name: 'Year' }));
}

describe('FormSelectField', () => {
  it('shows the picked option and closes the sheet', async () => {
    openOptions(false);

    fireEvent.press(await screen.findByRole('radio', { name: 'Class of 2028' }));

    expect(await screen.findByRole('button', { name: 'Year' })).toHaveTextContent(/Class of 2028/);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('clears an optional value', async () => {
    openOptions(true);

    fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));

    expect(await screen.findByText('Select')).toBeOnTheScreen();
  });

  it('offers no Clear for a required value', async () => {
    openOptions(false);

    await screen.findByRole('radio', { name: 'Class of 2027', checked: true });

    expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
  });
});
