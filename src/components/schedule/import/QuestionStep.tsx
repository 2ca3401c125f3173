import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import type { ImportAnswers } from '@/hooks/schedule/useFileImport';
import { ApiError } from '@/services/api/errors';
import { listTimeZoneOptions } from '@/utils/timeZones';

import { ImportStep, type ImportStepProps } from './ImportStep';

const QUESTION_TITLES: Record<string, string> = {
  timezone_required: 'Time zone',
  day_order_required: 'Date order',
  season_required: 'Season',
  season_not_in_file: 'Season',
};

const DAY_ORDER_OPTIONS = [
  { value: false, label: 'Month first', description: '9/4 is September 4' },
  { value: true, label: 'Day first', description: '9/4 is April 9' },
];

/** Returns `error` if the server refused the file only because it needs an answer. */
export function findQuestion(error: Error | null): ApiError | undefined {
  return error instanceof ApiError && error.code in QUESTION_TITLES ? error : undefined;
}

export function QuestionStep({ fileImport, question }: ImportStepProps & { question: ApiError }) {
  // Nothing is preselected, so that a quick tap cannot shift every kickoff.
  const [answer, setAnswer] = useState<ImportAnswers>();
  const submitAnswer = () =>
    fileImport.previewWithAnswers({ ...fileImport.upload?.answers, ...answer });

  return (
    <ImportStep
      fileImport={fileImport}
      footer={<Button label="Continue" isDisabled={!answer} onPress={submitAnswer} />}
    >
      <SectionHeading title={QUESTION_TITLES[question.code] ?? ''} detail="For the whole file" />
      <AppText variant="bodyLarge">{question.message}</AppText>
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
          isLabelHidden
          keyboardType="numbers-and-punctuation"
          value={answer?.season ?? ''}
          onChangeText={(season) => setAnswer(season.trim() ? { season } : undefined)}
        />
      )}
    </ImportStep>
  );
}
