import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormatCard } from '@/components/invites/FormatCard';
import { ExtraFields, useExtrasSummary } from '@/components/poolRules/ExtraFields';
import {
  FormatFields,
  LockRuleField,
  NoteField,
  VisibilityField,
} from '@/components/poolRules/RuleFields';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { RowContent, useRowStyles } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { formats, type PoolFormat } from '@/constants/formats';
import { suggestPoolName, type NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';

import { useScheduleReview } from './useScheduleReview';

type RulesStepProps = { league: LeagueSeason | undefined; displayName: string };

export function RulesStep({ league, displayName }: RulesStepProps) {
  const [format, name] = useWatch<NewPool, ['format', 'name']>({ name: ['format', 'name'] });
  const { summary, warning, error } = useScheduleReview(league);
  const { field } = useController<NewPool, 'shouldCreateEntry'>({ name: 'shouldCreateEntry' });

  return (
    <>
      <FormatCard
        format={format}
        title={name.trim() || suggestPoolName(displayName, format)}
        description={summary}
      />
      {warning && <Banner tone="warning" message={warning} />}
      <View>
        <SectionHeading title={`${formats[format].label} rules`} />
        <FormatFields format={format} />
        <SwitchRow
          title="I’m playing too"
          subtitle="Turn this off to run the pool without an entry"
          value={field.value}
          onChange={field.onChange}
        />
      </View>
      <LockRuleField format={format} />
      <VisibilityField format={format} />
      <NoteField />
      <MoreOptions format={format} />
      {!warning && !error && (
        <AppText variant="caption" color="textSecondary" align="center">
          You can change any of this until the first kickoff.
        </AppText>
      )}
    </>
  );
}

function MoreOptions({ format }: { format: PoolFormat }) {
  const rowStyles = useRowStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = useExtrasSummary(format);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowContent icon="options-outline" title="More options" subtitle={summary} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <ExtraFields format={format} />}
    </View>
  );
}
