import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = Pick<BaseTextInputProps, 'ref'> & {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ ref, label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <BaseTextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget + 2, paddingHorizontal: spacing.sm },
}));
