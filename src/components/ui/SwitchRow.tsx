import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { opacities, palette, radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;

type SwitchRowProps = Omit<RowContentProps, 'color'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch: one touch target and one screen-reader element. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();

  function handlePress() {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={handlePress}
      style={rowStyles.row}
    >
      <RowContent color={isDisabled ? 'textSecondary' : 'text'} {...contentProps} />
      <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
        <SlidingIndicator
          offset={value ? TRACK_WIDTH - THUMB_SIZE - THUMB_INSET : THUMB_INSET}
          width={THUMB_SIZE}
          style={styles.thumb}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    height: THUMB_SIZE + 2 * THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.success },
  disabled: { opacity: opacities.disabled },
  thumb: {
    top: THUMB_INSET,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: palette.white,
  },
}));
