import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { PoolFormat } from '@/constants/formats';
import type { Standing } from '@/hooks/standings/useStandings';

import { listStandingNotes } from './standingText';
import { useTableStyles } from './tableStyles';

/** The longest name that fits on one line of the large size on a 320-point screen. */
const MAX_LINE_LENGTH = 13;

/** A name over its notes. Together they take at most three lines, which fit the row's height. */
export function EntryName({ standing, format }: { standing: Standing; format: PoolFormat }) {
  const table = useTableStyles();
  const { entryName, isMine, eliminated } = standing;
  const notes = listStandingNotes(standing, format).join(' · ');
  const suffix = isMine ? ' (you)' : '';
  const largeLineCount = notes ? 1 : 2;
  const isLarge = (entryName + suffix).length <= (notes ? MAX_LINE_LENGTH : MAX_LINE_LENGTH * 1.5);

  return (
    <View style={table.name}>
      <AppText
        variant={isLarge ? 'label' : 'captionStrong'}
        color={eliminated ? 'textSecondary' : 'text'}
        numberOfLines={isLarge ? largeLineCount : largeLineCount + 1}
      >
        {entryName}
        <AppText variant="caption" color="textSecondary">
          {suffix}
        </AppText>
      </AppText>
      {notes !== '' && (
        <AppText variant="footnote" color="textSecondary" numberOfLines={isLarge ? 2 : 1}>
          {notes}
        </AppText>
      )}
    </View>
  );
}
