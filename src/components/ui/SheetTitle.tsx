import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

export function SheetTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="textSecondary" align="center">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, paddingVertical: spacing.xs },
});
