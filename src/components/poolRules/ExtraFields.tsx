import { useFormContext, useWatch } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PoolFormat } from '@/constants/formats';
import { supportsRule, type PoolRules } from '@/schemas/poolRules';

import { RuleStepper, RuleSwitch, type RuleFieldsProps } from './RuleControls';

const DEFAULT_AUTO_PICK_WEEK_LIMIT = 2;

const EXTRA_SWITCHES = [
  {
    name: 'allowsProxyPicks',
    title: 'Picks for someone else',
    subtitle: 'You can play for any entry, such as a relative with no phone. It’s always logged.',
  },
  {
    name: 'hasWeeklyTiebreak',
    title: 'Weekly tiebreak',
    subtitle: 'The closest guess at the last game’s total points wins a tied week.',
  },
  {
    name: 'hasProjections',
    title: 'Live projections',
    subtitle: 'Standings add “If scores hold” and “What if” during games.',
  },
  {
    name: 'hasQuickPicks',
    title: 'Quick picks',
    subtitle: 'Members can fill a week in one tap, or copy picks between entries.',
  },
] as const;

const AUTO_PICK = { name: 'autoPickWeekLimit', title: 'Auto-pick' } as const;

/** Names the extras that are on, else those that the format offers. */
export function useExtrasSummary(format: PoolFormat): string {
  const extras = [...EXTRA_SWITCHES, AUTO_PICK].filter(({ name }) => supportsRule(format, name));
  const rules = useWatch<PoolRules>();
  const enabledTitles = extras.filter(({ name }) => rules[name]).map(({ title }) => title);
  if (enabledTitles.length > 0) return `On: ${enabledTitles.join(', ')}`;
  return extras.map(({ title }) => title).join(', ');
}

/** The options that are off by default, as rows without a heading. */
export function ExtraFields({ format, isFrozen }: RuleFieldsProps) {
  return (
    <>
      {EXTRA_SWITCHES.filter(({ name }) => supportsRule(format, name)).map((switchProps) => (
        <RuleSwitch key={switchProps.name} isDisabled={isFrozen} {...switchProps} />
      ))}
      {supportsRule(format, 'autoPickWeekLimit') && <AutoPickField isDisabled={isFrozen} />}
    </>
  );
}

function AutoPickField({ isDisabled }: { isDisabled?: boolean }) {
  const { setValue } = useFormContext<PoolRules>();
  const isEnabled = useWatch<PoolRules, 'autoPickWeekLimit'>({ name: 'autoPickWeekLimit' }) !== 0;

  return (
    <>
      <SwitchRow
        title={AUTO_PICK.title}
        subtitle="A game left empty at its lock gets the favorite."
        value={isEnabled}
        onChange={(isOn) =>
          setValue('autoPickWeekLimit', isOn ? DEFAULT_AUTO_PICK_WEEK_LIMIT : 0, {
            shouldDirty: true,
          })
        }
        isDisabled={isDisabled}
      />
      {isEnabled && (
        <RuleStepper
          name="autoPickWeekLimit"
          label="Auto-pick weeks"
          description="Per entry, all season"
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}
