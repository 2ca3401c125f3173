import { View } from 'react-native';

import { fonts, radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getInitials } from '@/utils/formatText';

import { AppText } from './AppText';

type AvatarProps = {
  name: string;
  size?: number;
  /** A format color, drawn under white initials. */
  backgroundColor?: string;
};

/** Hidden from screen readers, because the name is always shown beside it. */
export function Avatar({ name, size = 36, backgroundColor }: AvatarProps) {
  const styles = useStyles();
  const fillStyle = backgroundColor ? { backgroundColor, borderColor: backgroundColor } : undefined;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, fillStyle]}>
      <AppText
        allowFontScaling={false}
        color={backgroundColor ? 'textOnColor' : 'text'}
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
