import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillField, pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

async function renderForm(onSubmit: jest.Mock) {
  const onSaved = jest.fn();

  function NoteForm() {
    const form = useForm({ defaultValues: { note: '' } });
    return (
      <FormScreen title="New note" form={form} submitLabel="Save" onSubmit={onSubmit} onSaved={onSaved}>
        <TextField control={form.control} name="note" label="Note" />
      </FormScreen>
    );
  }

  await renderWithProviders(<NoteForm />);
  await fillField('Note', 'Hail damage');
  return { onSaved };
}

it('ignores a second tap while the submit is pending', async () => {
  const { promise, resolve } = Promise.withResolvers<void>();
  const onSubmit = jest.fn(() => promise);
  await renderForm(onSubmit);

  await pressButton('Save');
  await pressButton('Save');
  await act(async () => resolve());

  expect(onSubmit.mock.calls).toEqual([[{ note: 'Hail damage' }]]);
});

it('ignores a tap after a successful submit', async () => {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  const { onSaved } = await renderForm(onSubmit);

  await pressButton('Save');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
  expect(onSaved).toHaveBeenCalledTimes(1);
});

it('shows a failed submit and keeps the typed text', async () => {
  await renderForm(jest.fn().mockRejectedValue(new Error('disk full')));
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Something went wrong on this phone. Try again.',
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hail damage');
});

it('stays open when onSubmit resolves to false', async () => {
  const { onSaved } = await renderForm(jest.fn().mockResolvedValue(false));
  await pressButton('Save');

  expect(onSaved).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
