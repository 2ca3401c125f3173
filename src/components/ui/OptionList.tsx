import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowContent, useRowStyles } from './RowContent';
import { Touchable } from './Touchable';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
};

type OptionListProps<Value> = {
  label: string;
  /** Keeps `label` for screen readers only, for a list under its own SectionHeading. */
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function OptionList<Value extends string | number | boolean>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  isDisabled = false,
}: OptionListProps<Value>) {
  const styles = useRowStyles();
  const color = isDisabled ? 'textSecondary' : 'text';

  return (
    <View role="radiogroup" aria-label={label}>
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.row}
          >
            {option.leading}
            <RowContent
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              color={color}
            />
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? color : 'borderStrong'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
