import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

import { pressHardwareBack } from '../../support/backButton';
import { enterText, pressButton } from '../../support/controls';
import { advanceTime, renderApp } from '../../support/renderApp';

function RenameSheet({ isBusy }) {
  const [isOpen, setIsOpen] = useState(false);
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

async function openSheet({ isBusy = false } = {}) {
  const extraRoutes = { '(app)/sheet': () => <RenameSheet isBusy={isBusy} /> };
  await renderApp({ route: '/sheet', extraRoutes });
  await pressButton('Open');
}

async function navigate(action: () => void) {
  await act(async () => action());
  await advanceTime(500);
}

it('closes on the back button, and leaves its screen open', async () => {
  await openSheet();
  await pressHardwareBack();
  expect(screen.queryByText('Rename')).toBeNull();
  expect(screen).toHavePathname('/sheet');
});

it('opens again after it was closed', async () => {
  await openSheet();
  await pressHardwareBack();
  await pressButton('Open');
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('stays open while busy', async () => {
  await openSheet({ isBusy: true });
  await pressHardwareBack();
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  await openSheet();
  await enterText('Name', 'Dana');
  await pressHardwareBack();
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
});

describe('when a push or a link opens another screen', () => {
  it('does not cover that screen', async () => {
    await openSheet();
    await navigate(() => router.push('/notification-settings'));
    expect(screen.queryByText('Rename')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Notification settings' })).toBeOnTheScreen();
  });

  it('returns with its screen and its typed text', async () => {
    await openSheet();
    await enterText('Name', 'Dana');
    await navigate(() => router.push('/notification-settings'));
    await navigate(router.back);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana');
  });
});
