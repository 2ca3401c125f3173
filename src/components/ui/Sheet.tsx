import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { SheetModal } from './SheetModal';
import { SheetTitle } from './SheetTitle';

type SheetProps = {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Ignores the user's attempts to close the sheet, as during a save. */
  isBusy?: boolean;
  /** Asks before the sheet closes. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet as high as its content. The content renders in a portal, outside the route's
 * context: pass route parameters as props. It is unmounted, with its state, while the sheet is
 * closed or its screen is covered, so keep typed text in the component that renders the sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  isBusy = false,
  hasUnsavedChanges = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isScreenFocused = useIsFocused();

  function handleRequestClose() {
    if (isBusy) {
      return;
    }
    if (hasUnsavedChanges) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  // The portal is above every screen, including one that a push or a link opens meanwhile.
  if (!isScreenFocused) return null;

  return (
    <SheetModal
      label={title}
      canSwipeToClose={!isBusy && !hasUnsavedChanges}
      onRequestClose={handleRequestClose}
    >
      <View style={[styles.stack, isConfirmingDiscard && styles.hidden]}>
        <SheetTitle title={title} subtitle={subtitle} />
        {children}
      </View>
      {isConfirmingDiscard && (
        <View style={styles.stack}>
          <SheetTitle title="Discard changes?" subtitle="What you entered hasn’t been saved." />
          <Button label="Discard" variant="destructive" onPress={onClose} />
          <Button
            label="Keep editing"
            variant="outlined"
            onPress={() => setIsConfirmingDiscard(false)}
          />
        </View>
      )}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  hidden: { display: 'none' },
});
