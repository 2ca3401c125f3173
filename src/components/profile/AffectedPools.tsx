import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormatIcon } from '@/components/ui/FormatIcon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import type { Schema } from '@/services/api/types';

type AffectedPoolsProps = {
  title: string;
  explanation: string;
  pools: Schema<'AffectedPoolPublic'>[];
  action?: { label: string; onPress: (poolId: string) => void };
};

function openPool(poolId: string) {
  router.push({ pathname: '/pools/[poolId]', params: { poolId } });
}

export function AffectedPools({ title, explanation, pools, action }: AffectedPoolsProps) {
  if (pools.length === 0) return null;

  return (
    <View>
      <SectionHeading title={title} />
      <AppText color="textSecondary" style={styles.explanation}>
        {explanation}
      </AppText>
      {pools.map((pool) => (
        <ListRow
          key={pool.id}
          leading={<FormatIcon format={pool.format} />}
          title={pool.name}
          subtitle={action?.label ?? formats[pool.format].label}
          onPress={() => (action?.onPress ?? openPool)(pool.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ explanation: { paddingTop: spacing.sm } });
