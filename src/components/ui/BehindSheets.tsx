import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSheets } from '@/store/openSheets';

/**
 * Hides the screens from VoiceOver and TalkBack while a sheet covers them. A sheet's `aria-modal`
 * hides only its own siblings, and only on iOS.
 */
export function BehindSheets({ children }: PropsWithChildren) {
  const isCovered = useOpenSheets(({ count }) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.container}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
