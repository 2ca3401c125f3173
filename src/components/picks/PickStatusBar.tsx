import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { usePicks } from '@/hooks/picks/usePicks';
import type { Progress, ProgressInput } from '@/utils/picks/progress';

import { PickAlerts } from './PickAlerts';
import { SaveStatus } from './SaveStatus';

type PickStatusBarProps = { getProgress: (input: ProgressInput) => Progress; shortcuts: ReactNode };

export function PickStatusBar({ getProgress, shortcuts }: PickStatusBarProps) {
  const { target, games, pickLimit, isEliminated, proxyEntryName } = usePickEditor();
  const { label, value, max } = getProgress({
    picks: usePicks(),
    games,
    pickLimit,
    proxyEntryName,
  });
  const isOut = isEliminated && value === 0;

  return (
    <ScreenFooter>
      <PickAlerts poolId={target.poolId} />
      {shortcuts}
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {isOut ? 'This entry is out' : label}
        </AppText>
        <SaveStatus />
      </View>
      {!isOut && <ProgressBar label="Picks made" value={value} max={max} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
