import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** Stands for a cell's padding when column widths are estimated from their text. */
const PADDING_CHARACTER_COUNT = 4;

/** A few rows drawn as a spreadsheet. The first is the header. */
export function ExampleTable({ rows }: { rows: string[][] }) {
  const styles = useStyles();

  function getColumnWeight(columnIndex: number): number {
    return Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0)) + PADDING_CHARACTER_COUNT;
  }

  return (
    <Card variant="outlined" isPadded={false}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}
        >
          {row.map((text, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                columnIndex > 0 && styles.divided,
                { flex: getColumnWeight(columnIndex) },
              ]}
            >
              <AppText variant={rowIndex === 0 ? 'captionStrong' : 'caption'}>{text}</AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.surface },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { padding: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
