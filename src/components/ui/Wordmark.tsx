import { StyleSheet, View } from 'react-native';

import { fonts, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { LogoMark } from './LogoMark';

type WordmarkProps = {
  /** `inline` fits a header. `stacked` is the large mark above the name. */
  layout?: 'inline' | 'stacked';
  color?: ColorName;
};

export function Wordmark({ layout = 'inline', color = 'text' }: WordmarkProps) {
  const isStacked = layout === 'stacked';
  return (
    <View
      accessible
      role="img"
      aria-label="Hashmark"
      style={isStacked ? styles.stacked : styles.inline}
    >
      <LogoMark size={isStacked ? 76 : 22} color={color} />
      <AppText
        allowFontScaling={false}
        color={color}
        style={isStacked ? styles.stackedName : styles.inlineName}
      >
        HASHMARK
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineName: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32, letterSpacing: 1 },
  stacked: { alignItems: 'center' },
  stackedName: { fontFamily: fonts.display, fontSize: 58, lineHeight: 68, letterSpacing: 1.5 },
});
