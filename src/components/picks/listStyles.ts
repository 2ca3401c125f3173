import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const listStyles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  header: { marginBottom: spacing.sm },
});
