import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/services/api/types';
import { abbreviateName } from '@/utils/formatText';

import { MAX_FONT_SCALE } from './fieldLayout';

type FieldPick = Schema<'PickPublic'>;

type FieldCellProps = { width: number; isHidden: boolean; chips: PickChipProps[] };

type PickChipProps = Partial<Pick<FieldPick, 'outcome' | 'source'>> & {
  label: string;
  detail?: string;
};

export function buildPickChip(pick: FieldPick): PickChipProps {
  const { team, playerName, confidence, margin, outcome, source } = pick;
  const detail = margin === null ? confidence?.toString() : `by ${margin}`;
  const label = playerName === null ? team : abbreviateName(playerName);
  return { label, detail, outcome, source };
}

export function FieldCell({ width, isHidden, chips }: FieldCellProps) {
  return (
    <View testID={isHidden ? 'hidden-pick' : undefined} style={[styles.cell, { width }]}>
      {isHidden && <Icon name="lock-closed" size={13} color="borderStrong" />}
      {!isHidden && chips.length === 0 && <AppText color="textSecondary">–</AppText>}
      {chips.map((chip, index) => (
        <PickChip key={index} {...chip} />
      ))}
    </View>
  );
}

function PickChip({ label, detail, outcome, source }: PickChipProps) {
  const { colors } = useTheme();
  const outcomeMark = outcome && OUTCOME_MARKS[outcome];
  const sourceMark = source && SOURCE_MARKS[source];
  const textProps = { color: outcomeMark?.color, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={[styles.chip, { backgroundColor: colors[outcomeMark?.fill ?? 'surface'] }]}>
      <AppText variant="scoreSmall" numberOfLines={1} style={styles.label} {...textProps}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="footnote" {...textProps}>
          {detail}
        </AppText>
      )}
      {outcomeMark && <Icon name={outcomeMark.chipIcon} size={13} color={outcomeMark.color} />}
      {sourceMark && (
        <View style={[styles.source, { backgroundColor: colors.text }]}>
          <Icon name={sourceMark.icon} size={9} color="textInverse" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 3,
    paddingVertical: spacing.sm,
  },
  chip: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 32,
    paddingHorizontal: 2,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, fontSize: 15 },
  source: { position: 'absolute', top: -5, right: -2, padding: 2, borderRadius: radii.full },
});
