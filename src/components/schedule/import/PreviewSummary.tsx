import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import type { FileImport, ImportAnswers, ImportReport } from '@/hooks/schedule/useFileImport';
import { pluralize } from '@/utils/formatText';
import { getTimeZoneLabel } from '@/utils/timeZones';

import { FreezeWarning } from './FreezeWarning';

const MAX_NAMED_COLUMN_COUNT = 6;

function describeAnswers({ season, isDayFirst, timezone }: ImportAnswers = {}): string {
  const parts = [
    season && `season ${season}`,
    typeof isDayFirst === 'boolean' && (isDayFirst ? 'day first' : 'month first'),
    timezone && getTimeZoneLabel(timezone),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeIgnoredColumns(columns: string[]): string {
  const names = columns.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ');
  const otherCount = columns.length - MAX_NAMED_COLUMN_COUNT;
  return `Columns not used: ${names}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

type PreviewSummaryProps = { report: ImportReport; fileImport: FileImport };

export function PreviewSummary({ report, fileImport }: PreviewSummaryProps) {
  const answers = describeAnswers(fileImport.upload?.answers);
  const hasKickoffs = report.changes.some((change) => change.kickoff);
  const counts = [
    { label: 'New', count: report.createdCount },
    { label: 'Changed', count: report.updatedCount },
    { label: 'Unchanged', count: report.unchangedCount },
  ];

  return (
    <View style={styles.stack}>
      <Card style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View key={label} accessible style={styles.count}>
            <AppText variant="scoreLarge" color={count > 0 ? 'text' : 'textSecondary'}>
              {count}
            </AppText>
            <AppText variant="overline" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
      {answers ? (
        <Banner
          icon="time-outline"
          message={`Read as ${answers}.`}
          action={{ label: 'Change', onPress: () => fileImport.previewWithAnswers({}) }}
        />
      ) : null}
      <FreezeWarning report={report} />
      {report.ignoredLineCount > 0 && (
        <Banner
          tone="warning"
          message={`It’s too close to kickoff for a file to change ${pluralize(report.ignoredLineCount, 'spread')}. Use Spreads in Admin instead.`}
        />
      )}
      {report.ignoredColumns.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {describeIgnoredColumns(report.ignoredColumns)}
        </AppText>
      )}
      {report.changes.length > 0 && (
        <SectionHeading title="Preview" detail={hasKickoffs ? 'In your time zone' : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
});
