import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeTone } from './Badge';
import { Icon } from './Icon';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ListRowProps = Omit<RowContentProps, 'color'> & {
  /** Shown before the title, such as an Avatar or a TeamBadge. */
  leading?: ReactNode;
  badge?: string;
  badgeTone?: BadgeTone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  leading,
  badge,
  badgeTone,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = onPress !== undefined && !isDestructive,
  ...contentProps
}: ListRowProps) {
  const styles = useRowStyles();
  const content = (
    <>
      {leading}
      <RowContent color={isDestructive ? 'error' : 'text'} {...contentProps} />
      {badge ? <Badge label={badge} tone={badgeTone} /> : null}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}
