import { useState } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

type PillSwitchProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PillSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PillSwitchProps<Value>) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const optionWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View style={styles.frame}>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        {trackWidth > 0 && selectedIndex >= 0 && (
          <SlidingIndicator
            offset={selectedIndex * optionWidth}
            width={optionWidth}
            style={styles.pill}
          />
        )}
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <AppText
              variant="bodyStrong"
              color={index === selectedIndex ? 'textInverse' : 'text'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  // The track overflows its frame, so the pill is 38 points high and its touch target is 44.
  track: { flexDirection: 'row', marginVertical: -3 },
  pill: { top: 3, bottom: 3, borderRadius: radii.full, backgroundColor: colors.text },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
