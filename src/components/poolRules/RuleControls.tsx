import { useEffect, useState, type ComponentProps } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { OptionList, type Option } from '@/components/ui/OptionList';
import { useRowStyles } from '@/components/ui/RowContent';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PoolFormat } from '@/constants/formats';
import { ruleRanges, type PoolRules } from '@/schemas/poolRules';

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
  options: Option<PoolRules[Name]>[];
  isDisabled?: boolean;
};

export function RuleChoice<Name extends 'lockRule' | 'visibility'>({
  name,
  ...listProps
}: RuleChoiceProps<Name>) {
  const { field } = useController<PoolRules, 'lockRule' | 'visibility'>({ name });
  return <OptionList isLabelHidden value={field.value} onChange={field.onChange} {...listProps} />;
}

type RuleStepperProps = {
  name: keyof typeof ruleRanges;
  label: string;
  description: string;
  isDisabled?: boolean;
};

/** While its text is invalid the form holds NaN, which the schema refuses. */
export function RuleStepper({ name, ...stepperProps }: RuleStepperProps) {
  const rowStyles = useRowStyles();
  const { getValues, resetField } = useFormContext<PoolRules>();
  const { field, fieldState } = useController<PoolRules, typeof name>({ name });
  const [lastValidValue, setLastValidValue] = useState(field.value);
  const isInvalid = Number.isNaN(field.value);

  // The invalid text goes with the Stepper, and must not block the form from out of sight.
  useEffect(
    () => () => {
      if (Number.isNaN(getValues(name))) resetField(name);
    },
    [getValues, resetField, name],
  );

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

const styles = StyleSheet.create({ stepper: { flex: 1 } });
