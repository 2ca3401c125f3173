import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/contexts/ThemeContext';

import { BehindSheets } from './BehindSheets';
import { ToastProvider } from './Toast';

/**
 * Sheet content renders at BottomSheetModalProvider, so mount every context that a sheet reads
 * outside this component. ToastProvider encloses the sheets, so toasts draw above them.
 */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ToastProvider>
              <BottomSheetModalProvider>
                <BehindSheets>{children}</BehindSheets>
              </BottomSheetModalProvider>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
