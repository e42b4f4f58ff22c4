import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderComponent } from '../../../test/components/renderComponent';
import { FormTextField } from './FormTextField';

const schema = z.object({ name: z.string().min(1, 'required'), school: z.string() });

function ProfileForm({ onSchoolRender = jest.fn() }) {
  const { control } = useForm({
    resolver: zodResolver(schema),
    mode: 'onBlur',
    defaultValues: { name: 'Sora', school: '' },
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Profiler id="school" onRender={onSchoolRender}>
        <FormTextField control={control} name="school" label="School" />
      </Profiler>
    </>
  );
}

describe('FormTextField', () => {
  it('shows the translated validation message after blur', async () => {
    renderComponent(<ProfileForm />);

    await userEvent.clear(screen.getByLabelText('Name'));

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('does not re-render another field on a keystroke', async () => {
    const onSchoolRender = jest.fn();
    renderComponent(<ProfileForm onSchoolRender={onSchoolRender} />);
    onSchoolRender.mockClear();

    await userEvent.type(screen.getByLabelText('Name'), ' Aoki', { skipBlur: true });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sora Aoki');
    expect(onSchoolRender).not.toHaveBeenCalled();
  });
});
