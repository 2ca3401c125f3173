import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

/** The server's first two sections are how to play and scoring, which the example illustrates. */
const EXAMPLE_SECTION_INDEX = 1;

export function RulesText({ pool, rules }: { pool: Pool; rules: Schema<'RulesPublic'> }) {
  return (
    <>
      {rules.note ? (
        <Card style={styles.stack}>
          <View style={styles.author}>
            <Avatar name={pool.commissionerName} size={28} />
            <AppText variant="overline" color="textSecondary" style={styles.authorName}>
              A note from {pool.commissionerName}
            </AppText>
          </View>
          <AppText selectable variant="bodyLarge">
            {rules.note}
          </AppText>
        </Card>
      ) : null}
      {rules.sections.map((section, index) => (
        <Fragment key={section.title}>
          <View style={styles.stack}>
            <SectionHeading title={section.title} />
            {section.paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="bodyLarge">
                {paragraph}
              </AppText>
            ))}
          </View>
          {index === EXAMPLE_SECTION_INDEX && (
            <Card style={styles.example}>
              <YardLineBackdrop color={formats[pool.format].color} />
              <AppText variant="overline" color="textOnColor">
                For example
              </AppText>
              <AppText variant="bodyLarge" color="textOnColor">
                {rules.example}
              </AppText>
            </Card>
          )}
        </Fragment>
      ))}
      <Banner icon="shield-checkmark" message={rules.moneyStatement} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  example: { gap: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorName: { flex: 1 },
});
