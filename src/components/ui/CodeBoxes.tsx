import { View } from 'react-native';

import { CODE_LENGTH } from '@/constants/codes';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

type CodeBoxesProps = {
  code: string;
  focusedIndex?: number;
  isEditable?: boolean;
  hasError?: boolean;
};

/** The row of character boxes that CodeInput and CodeDisplay share. */
export function CodeBoxes({
  code,
  focusedIndex,
  isEditable = false,
  hasError = false,
}: CodeBoxesProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            isEditable && styles.editable,
            index === focusedIndex && styles.focused,
            hasError && styles.invalid,
          ]}
        >
          <AppText variant="scoreLarge" maxFontSizeMultiplier={1.2}>
            {code[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 64,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  editable: { borderWidth: 1, borderColor: colors.borderStrong },
  focused: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.error },
}));
