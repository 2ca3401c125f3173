import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OUTCOME_MARKS } from '@/constants/pickMarks';

import { MAX_FONT_SCALE } from './fieldLayout';
import type { EntryNote } from './fieldText';

export function EntryNoteLine({ text, outcome }: EntryNote) {
  const mark = outcome && OUTCOME_MARKS[outcome];
  return (
    <View style={styles.line}>
      {mark && <Icon name={mark.chipIcon} size={12} color={mark.color} />}
      <AppText
        variant="footnote"
        color={mark?.color ?? 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
