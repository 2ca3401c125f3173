import type { IconName } from '@/components/ui/Icon';
import type { Schema } from '@/services/api/types';

import type { ColorName } from './theme';

type Mark = { label: string; icon: IconName };

/** `chipIcon` has no circle, because it is drawn on `fill`. */
type OutcomeMark = Mark & { chipIcon: IconName; color: ColorName; fill: ColorName };

export const OUTCOME_MARKS: Record<Schema<'Outcome'>, OutcomeMark> = {
  win: {
    label: 'Won',
    icon: 'checkmark-circle',
    chipIcon: 'checkmark',
    color: 'success',
    fill: 'successSurface',
  },
  loss: {
    label: 'Lost',
    icon: 'close-circle',
    chipIcon: 'close',
    color: 'error',
    fill: 'errorSurface',
  },
  tie: {
    label: 'Tied',
    icon: 'remove-circle',
    chipIcon: 'reorder-two',
    color: 'warning',
    fill: 'warningSurface',
  },
};

/** A pick that the member made has no mark. */
export const SOURCE_MARKS: Partial<Record<Schema<'PickSource'>, Mark>> = {
  automatic: { label: 'Picked automatically', icon: 'flash' },
  commissioner: { label: 'Entered by the commissioner', icon: 'person' },
};
