import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

type DiscardGuardProps = { hasUnsavedChanges: boolean; title?: string };

/** Asks before any navigation removes the current screen, the system's back gesture included. */
export function DiscardGuard({ hasUnsavedChanges, title = 'Discard changes?' }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardChanges}
      title={title}
      consequence="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
