import { act, renderHook, screen } from '@testing-library/react-native';

import { useToast } from '@/components/ui/Toast';
import { UiProviders } from '@/components/ui/UiProviders';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderToast() {
  return renderHook(useToast, { wrapper: UiProviders }).result.current;
}

it('replaces the visible toast with a new one', () => {
  const toast = renderToast();
  act(() => toast.showSuccess('Code copied'));
  act(() => toast.showError('Picks are locked'));
  expect(screen.getByRole('alert')).toHaveTextContent(/Picks are locked/);
});

it('hides a toast after its duration', () => {
  const toast = renderToast();
  act(() => toast.showSuccess('Code copied'));
  expect(screen.getByText('Code copied')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Code copied')).toBeNull();
});
