import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { UiProviders } from '@/components/ui/UiProviders';

function RenameSheet({ isBusy }) {
  const [isOpen, setIsOpen] = useState(true);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Rename"
        isBusy={isBusy}
        hasUnsavedChanges={name !== ''}
      >
        <TextField label="Name" value={name} onChangeText={setName} />
      </Sheet>
    </>
  );
}

async function renderSheet({ isBusy = false } = {}) {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<RenameSheet isBusy={isBusy} />, { wrapper: UiProviders });
  await screen.findByText('Rename');
  const handleBackPress = addBackListener.mock.lastCall?.[1];
  return {
    pressBackButton: () =>
      act(() => void handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 })),
  };
}

it('closes on the back button', async () => {
  const { pressBackButton } = await renderSheet();
  pressBackButton();
  expect(screen.queryByText('Rename')).toBeNull();
});

it('opens again after it was closed', async () => {
  const { pressBackButton } = await renderSheet();
  pressBackButton();
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(await screen.findByText('Rename')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await renderSheet();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('stays open while busy', async () => {
  const { pressBackButton } = await renderSheet({ isBusy: true });
  pressBackButton();
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  const { pressBackButton } = await renderSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dana');
  pressBackButton();
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
});
