import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { registerOpenSheet } from '@/store/openSheets';

type SheetModalProps = {
  label: string;
  canSwipeToClose: boolean;
  /** Called for a swipe, a backdrop tap, Android's back button and the screen reader's escape. */
  onRequestClose: () => void;
  children: ReactNode;
};

// The library's own handle and background are announced as sliders.
function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** Presents on mount and slides away on unmount, so each opening starts from a new modal. */
export function SheetModal({ label, canSwipeToClose, onRequestClose, children }: SheetModalProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const onRequestCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onRequestCloseRef.current?.(), []);

  useEffect(() => registerOpenSheet(), []);

  // Cleared on unmount: the dismissal that ends the exit animation must not close a newer sheet.
  useEffect(() => {
    onRequestCloseRef.current = onRequestClose;
    return () => {
      onRequestCloseRef.current = null;
    };
  }, [onRequestClose]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={top + spacing.xl}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onDismiss={requestClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.lg },
}));
