import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';

it.each([
  ['spins during a refetch', true],
  ['does not spin for a refetch that is paused offline', false],
])('%s', (_, isOnline) => {
  onlineManager.setOnline(isOnline);
  render(<PullToRefresh onRefresh={() => new Promise(() => {})} />);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(isOnline);
});
