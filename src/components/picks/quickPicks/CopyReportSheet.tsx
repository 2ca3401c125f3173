import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import type { Schema } from '@/services/api/types';
import { pluralize } from '@/utils/formatText';
import type { CopyTarget } from '@/utils/picks/quickPicks';

type CopyReportSheetProps = {
  report: Schema<'CopyReportPublic'>;
  target: CopyTarget;
  onClose: () => void;
};

export function CopyReportSheet({ report, target, onClose }: CopyReportSheetProps) {
  const { copiedCount, skippedPicks } = report;
  return (
    <Sheet
      isOpen
      title={copiedCount > 0 ? `${pluralize(copiedCount, 'pick')} copied` : 'No picks copied'}
      subtitle={`To ${target.entryName} in ${target.poolName}`}
      onClose={onClose}
    >
      {skippedPicks.length > 0 && (
        <View>
          <SectionHeading title={`${pluralize(skippedPicks.length, 'pick')} didn’t fit`} />
          {skippedPicks.map(({ gameLabel, pickLabel, reason }, index) => (
            <ListRow
              key={index}
              leading={<Icon name="alert-circle" color="warning" />}
              title={`${gameLabel}: ${pickLabel}`}
              subtitle={reason}
            />
          ))}
        </View>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
