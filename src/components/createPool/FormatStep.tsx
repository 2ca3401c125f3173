import { selectionAsync } from 'expo-haptics';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormatIcon } from '@/components/ui/FormatIcon';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Touchable } from '@/components/ui/Touchable';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats, poolFormats, type PoolFormat } from '@/constants/formats';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { NewPool } from '@/schemas/newPool';

export function FormatStep() {
  const styles = useStyles();
  const { field } = useController<NewPool, 'format'>({ name: 'format' });

  function selectFormat(format: PoolFormat) {
    void selectionAsync();
    field.onChange(format);
  }

  return (
    <>
      <SectionHeading title="What are you playing?" />
      <View role="radiogroup" aria-label="Format" style={styles.grid}>
        {poolFormats.map((format) => {
          const { label, tagline, color } = formats[format];
          const isSelected = format === field.value;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectFormat(format)}
              style={styles.tile}
            >
              {isSelected && <YardLineBackdrop color={color} />}
              <View style={styles.icons}>
                <FormatIcon format={format} isOnColor={isSelected} />
                {isSelected && <Icon name="checkmark-circle" size={22} color="textOnColor" />}
              </View>
              <AppText variant="subheading" color={isSelected ? 'textOnColor' : 'text'}>
                {label}
              </AppText>
              <AppText variant="caption" color={isSelected ? 'textOnColor' : 'textSecondary'}>
                {tagline}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 130,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
