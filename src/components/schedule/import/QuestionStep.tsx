import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { ImportAnswers } from '@/hooks/schedule/useFileImport';
import { ApiError } from '@/services/api/errors';
import { listTimeZoneOptions } from '@/utils/timeZones';

import type { ImportStepProps } from './types';

const QUESTION_CODES = [
  'timezone_required',
  'day_order_required',
  'season_required',
  'season_not_in_file',
];

const DAY_ORDER_OPTIONS = [
  { value: false, label: 'Month first', description: '9/4 is September 4' },
  { value: true, label: 'Day first', description: '9/4 is April 9' },
];

/** Returns `error` if the server refused the file only because it needs an answer. */
export function findQuestion(error: Error | null): ApiError | undefined {
  return error instanceof ApiError && QUESTION_CODES.includes(error.code) ? error : undefined;
}

export function QuestionStep({
  header,
  fileImport,
  question,
}: ImportStepProps & { question: ApiError }) {
  // Nothing is preselected, so that a quick tap cannot shift every kickoff.
  const [answer, setAnswer] = useState<ImportAnswers>();
  const submitAnswer = () =>
    fileImport.previewWithAnswers({ ...fileImport.upload?.answers, ...answer });

  return (
    <Screen
      header={header}
      footer={<Button label="Continue" isDisabled={!answer} onPress={submitAnswer} />}
    >
      <AppText role="heading" variant="title">
        {question.message}
      </AppText>
      <AppText color="textSecondary">Your answer applies to the whole file.</AppText>
      {question.code === 'timezone_required' && (
        <OptionList
          label="Time zone"
          isLabelHidden
          options={listTimeZoneOptions()}
          value={answer?.timezone ?? undefined}
          onChange={(timezone) => setAnswer({ timezone })}
        />
      )}
      {question.code === 'day_order_required' && (
        <OptionList
          label="Date order"
          isLabelHidden
          options={DAY_ORDER_OPTIONS}
          value={answer?.isDayFirst ?? undefined}
          onChange={(isDayFirst) => setAnswer({ isDayFirst })}
        />
      )}
      {question.code.startsWith('season') && (
        <TextField
          label="Season"
          keyboardType="numbers-and-punctuation"
          value={answer?.season ?? ''}
          onChangeText={(season) => setAnswer(season.trim() ? { season } : undefined)}
        />
      )}
    </Screen>
  );
}
