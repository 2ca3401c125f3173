import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MAX_NOTE_LENGTH, supportsRule, type PoolRules } from '@/schemas/poolRules';

import { RuleChoice, RuleStepper, RuleSwitch, type RuleFieldsProps } from './RuleControls';

/** The format's own options and the entry limit, as rows without a heading. */
export function FormatFields({ format, isFrozen }: RuleFieldsProps) {
  return (
    <>
      {supportsRule(format, 'againstSpread') && (
        <RuleSwitch
          name="againstSpread"
          title="Against the spread"
          subtitle="A pick has to cover the spread, not just win"
          isDisabled={isFrozen}
        />
      )}
      {supportsRule(format, 'tdPicksPerWeek') && (
        <RuleStepper
          name="tdPicksPerWeek"
          label="Players a week"
          description="A point for each who scores"
          isDisabled={isFrozen}
        />
      )}
      {supportsRule(format, 'boxSquaresPerMember') && (
        <RuleStepper
          name="boxSquaresPerMember"
          label="Squares per member"
          description="The grid has 100"
          isDisabled={isFrozen}
        />
      )}
      {supportsRule(format, 'boxIncludesOvertime') && (
        <RuleSwitch
          name="boxIncludesOvertime"
          title="Count overtime"
          subtitle="The 4th quarter goes by the final score"
          isDisabled={isFrozen}
        />
      )}
      <RuleStepper
        name="maxEntries"
        label="Entries per member"
        description="Each is ranked on its own"
        isDisabled={isFrozen}
      />
    </>
  );
}

export function LockRuleField({ format, isFrozen }: RuleFieldsProps) {
  if (!supportsRule(format, 'lockRule')) return null;
  return (
    <RuleChoice
      name="lockRule"
      label="Picks lock"
      options={[
        {
          value: 'perGame',
          label: 'At each game’s kickoff',
          hint: 'Members can pick a late game after the early ones have started.',
        },
        {
          value: 'weekStart',
          label: 'At the week’s first kickoff',
          hint: 'One deadline a week. Anyone who misses it can’t pick that week.',
        },
      ]}
      isDisabled={isFrozen}
    />
  );
}

export function VisibilityField({ format }: Pick<RuleFieldsProps, 'format'>) {
  if (!supportsRule(format, 'visibility')) return null;
  return (
    <RuleChoice
      name="visibility"
      label="Members see each other’s picks"
      options={[
        {
          value: 'afterLock',
          label: 'Once they lock',
          hint: 'Members can’t copy each other. As the commissioner, you see every pick.',
        },
        { value: 'always', label: 'Always', hint: 'A pick shows as soon as it’s saved.' },
        {
          value: 'never',
          label: 'Never',
          hint: 'Members see only points. As the commissioner, you see every pick.',
        },
      ]}
    />
  );
}

export function ReminderFields({ format }: Pick<RuleFieldsProps, 'format'>) {
  if (!supportsRule(format, 'earlyReminderHours')) return null;
  return (
    <View>
      <SectionHeading title="Reminders" />
      <RuleStepper
        name="earlyReminderHours"
        dependentRule="finalReminderHours"
        label="Early reminder"
        description="Hours before a lock"
      />
      <RuleStepper
        name="finalReminderHours"
        label="Final reminder"
        description="Hours before a lock"
      />
    </View>
  );
}

export function NoteField() {
  const { control } = useFormContext<PoolRules>();
  return (
    <>
      <SectionHeading title="Note to members" detail="Optional" />
      <FormTextField
        control={control}
        name="note"
        label="Note to members"
        isLabelHidden
        placeholder="House rules, traditions, who keeps the trophy"
        hint="Shown at the top of the Rules tab."
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
