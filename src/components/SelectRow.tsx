import { useState } from 'react';

import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { ListRow } from './ui/ListRow';
import { OptionList, type Option } from './ui/OptionList';
import { Sheet } from './ui/Sheet';

type SelectRowProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Shown while no option has `value`. */
  placeholder?: string;
  onChange: (value: Value) => void;
};

/** A row that shows the chosen option, and opens a sheet of all of them. */
export function SelectRow<Value extends string | number>(props: SelectRowProps<Value>) {
  const { title, options, value, placeholder, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(newValue: Value) {
    onChange(newValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedOption?.description}
        trailing={
          <>
            <AppText variant="label">{selectedOption?.label ?? placeholder}</AppText>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <OptionList
          label={title}
          isLabelHidden
          options={options}
          value={value}
          onChange={selectOption}
        />
      </Sheet>
    </>
  );
}
