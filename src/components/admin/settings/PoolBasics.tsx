import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormatIcon } from '@/components/ui/FormatIcon';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { formats, poolFormats, type PoolFormat } from '@/constants/formats';
import { MAX_POOL_NAME_LENGTH } from '@/schemas/poolRules';
import type { PoolSettings } from '@/schemas/poolSettings';
import type { Pool } from '@/services/api/models';

import { ScheduleFields } from './ScheduleFields';

const FORMAT_OPTIONS = poolFormats.map((format) => ({
  value: format,
  label: formats[format].label,
  description: formats[format].tagline,
  leading: <FormatIcon format={format} />,
}));

/** The name, the format and the weeks or game. */
export function PoolBasics({ pool }: { pool: Pool }) {
  const { control } = useFormContext<PoolSettings>();
  const { value: format, onChange } = useController({ control, name: 'format' }).field;
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  function selectFormat(nextFormat: PoolFormat) {
    onChange(nextFormat);
    setIsChoosingFormat(false);
  }

  return (
    <>
      <SectionHeading title="Name" />
      <FormTextField
        control={control}
        name="name"
        label="Pool name"
        isLabelHidden
        characterLimit={MAX_POOL_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View>
        <SectionHeading title="Format" />
        <ListRow
          leading={<FormatIcon format={format} />}
          title={formats[format].label}
          subtitle={formats[format].tagline}
          trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          onPress={() => setIsChoosingFormat(true)}
        />
      </View>
      <ScheduleFields pool={pool} format={format} />
      <Sheet isOpen={isChoosingFormat} onClose={() => setIsChoosingFormat(false)} title="Format">
        <OptionList
          label="Format"
          isLabelHidden
          options={FORMAT_OPTIONS}
          value={format}
          onChange={selectFormat}
        />
      </Sheet>
    </>
  );
}
