import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { PoolFormat } from '@/constants/formats';
import type { Standing } from '@/hooks/standings/useStandings';

import { listStandingNotes } from './standingText';
import { useTableStyles } from './tableStyles';

/** The gutters and the row's other columns. */
const RESERVED_WIDTH = 229;
/** The average width of a character of the large size. */
const CHARACTER_WIDTH = 7;

/** A name over its notes. Together they take at most three lines, which fit the row's height. */
export function EntryName({ standing, format }: { standing: Standing; format: PoolFormat }) {
  const table = useTableStyles();
  const { width, fontScale } = useWindowDimensions();
  const { entryName, isMine, eliminated } = standing;
  const notes = listStandingNotes(standing, format).join(' · ');
  const suffix = isMine ? ' (you)' : '';
  const largeLineCount = notes ? 1 : 2;
  const maxLineLength = (width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
  const isLarge = (entryName + suffix).length <= maxLineLength;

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
