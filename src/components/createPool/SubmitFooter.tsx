import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/services/api/errors';
import type { LeagueSeason } from '@/services/api/models';

import { StepButtons } from './StepButtons';
import { useScheduleReview } from './useScheduleReview';

type SubmitFooterProps = {
  league: LeagueSeason | undefined;
  requestError: Error | null;
  isSubmitting: boolean;
  onSubmit: () => void;
  onBack: () => void;
};

export function SubmitFooter(props: SubmitFooterProps) {
  const { league, requestError, isSubmitting, onSubmit, onBack } = props;
  const scheduleError = useScheduleReview(league).error;
  const message = scheduleError ?? (requestError && getErrorMessage(requestError));
  return (
    <>
      {message ? <Banner tone="error" message={message} /> : null}
      <StepButtons
        label="Create pool"
        isDisabled={scheduleError !== undefined}
        isLoading={isSubmitting}
        onPress={onSubmit}
        onBack={onBack}
      />
    </>
  );
}
