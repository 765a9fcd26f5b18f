import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { showToast } from '@/lib/stores/toast';
import { renderScreen } from '@/test-support';

import { Button, ConfirmSheet, SelectField, useSheet } from '.';

function DeleteButton({ onConfirm }: { onConfirm: () => void }) {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <ConfirmSheet
        sheet={sheet}
        title="Delete Smiths?"
        confirmLabel="Delete"
        typedConfirmation={{ label: 'Name', expectedText: 'Smiths' }}
        onConfirm={onConfirm}
      />
    </>
  );
}

function CountryField() {
  const [country, setCountry] = useState<string | null>(null);
  const options = [
    { value: 'CI', label: 'Côte d’Ivoire' },
    { value: 'FR', label: 'France' },
  ];
  return (
    <SelectField
      label="Country"
      options={options}
      value={country}
      onChange={setCountry}
      isSearchable
    />
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('keeps the confirm button disabled until the expected text is typed', async () => {
  renderScreen(<DeleteButton onConfirm={jest.fn()} />);
  await pressButton('Open');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Smith');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('accepts the expected text in another case', async () => {
  renderScreen(<DeleteButton onConfirm={jest.fn()} />);
  await pressButton('Open');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'smiths ');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

it('confirms once, and only after the sheet has closed', async () => {
  const sheetsAtConfirmation: unknown[] = [];
  const onConfirm = () => sheetsAtConfirmation.push(screen.queryByText('Delete Smiths?'));
  renderScreen(<DeleteButton onConfirm={onConfirm} />);
  await pressButton('Open');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Smiths');

  await pressButton('Delete');

  await waitFor(() => expect(sheetsAtConfirmation).toEqual([null]));
});

it('shows a toast once while a sheet is open', async () => {
  renderScreen(<DeleteButton onConfirm={jest.fn()} />);
  await pressButton('Open');
  await screen.findByText('Delete Smiths?');

  act(() => showToast({ message: 'Copied', tone: 'info' }));

  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
});

it('selects an option found by a search without accents', async () => {
  renderScreen(<CountryField />);
  await pressButton('Country');

  fireEvent.changeText(await screen.findByLabelText('Search'), 'cote');
  await waitFor(() => expect(screen.queryByText('France')).toBeNull());
  fireEvent.press(screen.getByRole('radio'));

  expect(await screen.findByRole('button', { name: 'Country, Côte d’Ivoire' })).toBeOnTheScreen();
});
