import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { OptionList, type Option } from '@/components/ui/OptionList';
import { useRowStyles } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PoolFormat } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { ruleRanges, type PoolRules, type RuleName } from '@/schemas/poolRules';

/** Rule fields need a `FormProvider` whose values include `PoolRules`. */
export type RuleFieldsProps = {
  format: PoolFormat;
  /** Disables every rule that cannot change after the pool's first lock. */
  isFrozen?: boolean;
};

type RuleSwitchProps = Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'> & {
  name: FieldPathByValue<PoolRules, boolean>;
};

export function RuleSwitch({ name, ...rowProps }: RuleSwitchProps) {
  const { field } = useController<PoolRules, typeof name>({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

type RuleChoiceProps<Name extends 'lockRule' | 'visibility'> = {
  name: Name;
  label: string;
  /** The `hint` of the chosen option is shown under the list. */
  options: (Option<PoolRules[Name]> & { hint: string })[];
  isDisabled?: boolean;
};

export function RuleChoice<Name extends 'lockRule' | 'visibility'>({
  name,
  ...listProps
}: RuleChoiceProps<Name>) {
  const { field } = useController<PoolRules, 'lockRule' | 'visibility'>({ name });
  return (
    <View>
      <SectionHeading title={listProps.label} />
      <OptionList isLabelHidden value={field.value} onChange={field.onChange} {...listProps} />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {listProps.options.find(({ value }) => value === field.value)?.hint}
      </AppText>
    </View>
  );
}

type RuleStepperProps = {
  name: keyof typeof ruleRanges;
  label: string;
  description: string;
  /** A rule whose validity depends on this one. */
  dependentRule?: RuleName;
  isDisabled?: boolean;
};

/** While its text is invalid the form holds NaN, which the schema refuses. */
export function RuleStepper({ name, dependentRule, ...stepperProps }: RuleStepperProps) {
  const rowStyles = useRowStyles();
  const { getValues, setValue } = useFormContext<PoolRules>();
  const { field, fieldState } = useController<PoolRules, typeof name>({
    name,
    rules: { deps: dependentRule },
  });
  const [lastValidValue, setLastValidValue] = useState(field.value);
  const isInvalid = Number.isNaN(field.value);

  // Unmounting discards the invalid text, so NaN must not remain in the form and block it.
  const restoreValidValue = useEffectEvent(() => {
    if (!Number.isNaN(getValues(name))) return;
    setValue(name, lastValidValue, { shouldDirty: true, shouldValidate: true });
  });
  useEffect(() => () => restoreValidValue(), []);

  function handleValidityChange(isValid: boolean) {
    if (isValid || isInvalid) return;
    setLastValidValue(field.value);
    field.onChange(NaN);
  }

  return (
    <View style={rowStyles.row}>
      <View style={styles.stepper}>
        <Stepper
          value={isInvalid ? lastValidValue : field.value}
          onChange={field.onChange}
          onValidityChange={handleValidityChange}
          {...ruleRanges[name]}
          {...stepperProps}
        />
        {!isInvalid && <FieldError message={fieldState.error?.message} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.xs }, stepper: { flex: 1 } });
