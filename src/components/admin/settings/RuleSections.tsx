import { View } from 'react-native';

import { ExtraFields } from '@/components/poolRules/ExtraFields';
import type { RuleFieldsProps } from '@/components/poolRules/RuleControls';
import { FormatFields, LockRuleField } from '@/components/poolRules/RuleFields';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formats } from '@/constants/formats';

/** The rules that freeze at the pool's first lock. */
export function RuleSections(props: RuleFieldsProps) {
  const detail = props.isFrozen ? 'Locked' : undefined;
  return (
    <>
      <View>
        <SectionHeading title={`${formats[props.format].label} rules`} detail={detail} />
        <FormatFields {...props} />
      </View>
      <LockRuleField {...props} />
      <View>
        <SectionHeading title="Extras" detail={detail} />
        <ExtraFields {...props} />
      </View>
    </>
  );
}
