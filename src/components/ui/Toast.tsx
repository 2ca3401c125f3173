import { GluestackUIProvider } from '@gluestack-ui/themed';
import { createToastHook } from '@gluestack-ui/toast';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { transition } from '@/constants/theme';

import { ToastCard, type ToastTone } from './ToastCard';

const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, error: 5000 };

type Toast = { showSuccess: (message: string) => void; showError: (message: string) => void };

function ToastAnimation({ children }: PropsWithChildren) {
  return (
    <Animated.View
      entering={FadeInUp.duration(transition.duration)}
      exiting={FadeOut.duration(transition.duration)}
      style={styles.animation}
    >
      {children}
    </Animated.View>
  );
}

function ToastPresence({ children }: PropsWithChildren) {
  return children;
}

// The useToast of @gluestack-ui/themed logs errors under React 19, so the hook is built here.
const useGluestackToast = createToastHook(ToastAnimation, ToastPresence);

export function ToastProvider({ children }: PropsWithChildren) {
  return <GluestackUIProvider>{children}</GluestackUIProvider>;
}

/** Returns stable functions. A new toast replaces the visible one. */
export function useToast(): Toast {
  const { show, closeAll } = useGluestackToast();

  return useMemo(() => {
    function showToast(tone: ToastTone, message: string) {
      closeAll();
      show({
        placement: 'top',
        duration: DURATIONS_MS[tone],
        render: () => <ToastCard tone={tone} message={message} />,
      });
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showError: (message) => showToast('error', message),
    };
  }, [show, closeAll]);
}

const styles = StyleSheet.create({
  // A toast covers the header, whose buttons must still receive touches.
  animation: { pointerEvents: 'none' },
});
