import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ExtraFields } from '@/components/poolRules/ExtraFields';
import {
  FormatFields,
  LockRuleField,
  NoteField,
  VisibilityField,
} from '@/components/poolRules/RuleFields';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowContent, useRowStyles } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { formats, type PoolFormat } from '@/constants/formats';
import type { NewPool } from '@/schemas/newPool';

export function RulesStep() {
  const format = useWatch<NewPool, 'format'>({ name: 'format' });
  const { field } = useController<NewPool, 'shouldCreateEntry'>({ name: 'shouldCreateEntry' });

  return (
    <>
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
      <AppText variant="caption" color="textSecondary" align="center">
        You can change any of this until the first kickoff.
      </AppText>
    </>
  );
}

function MoreOptions({ format }: { format: PoolFormat }) {
  const rowStyles = useRowStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowContent icon="options-outline" title="More options" />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <ExtraFields format={format} />}
    </View>
  );
}
