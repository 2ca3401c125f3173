import { View } from 'react-native';

import { fonts, radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getInitials } from '@/utils/formatText';

import { AppText } from './AppText';

/** Hidden from screen readers, because the name is always shown beside it. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.44, lineHeight: size * 0.56 }]}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  initials: { fontFamily: fonts.display },
}));
