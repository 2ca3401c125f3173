import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { palette, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function InviteQrCode({ url }: { url: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="QR code of the invite link" style={styles.frame}>
      <QRCode value={url} size={184} color={palette.black} backgroundColor={palette.white} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: palette.white,
  },
}));
