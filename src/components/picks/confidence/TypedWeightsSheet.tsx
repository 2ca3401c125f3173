import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { isMovable, parseTypedWeights, type RankedGame } from '@/utils/picks/confidence';

import { WeightField } from './WeightField';

type TypedWeightsSheetProps = {
  rows: RankedGame[];
  onSave: (rows: RankedGame[]) => boolean;
  onClose: () => void;
};

export function TypedWeightsSheet({ rows, onSave, onClose }: TypedWeightsSheetProps) {
  const [texts, setTexts] = useState<Partial<Record<string, string>>>({});
  // Exchanging two weights passes through a duplicate, so errors wait for the first submission.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { typedRows, errors } = parseTypedWeights(rows, texts);

  function saveWeights() {
    setIsSubmitted(true);
    if (errors.size === 0 && onSave(typedRows)) onClose();
  }

  return (
    <Sheet
      isOpen
      title="Type weights"
      subtitle={`From ${rows.length} for your surest pick down to 1.`}
      hasUnsavedChanges={Object.keys(texts).length > 0}
      onClose={onClose}
    >
      {rows
        .filter(isMovable)
        .map(
          ({ game, team, weight }) =>
            team && (
              <WeightField
                key={game.id}
                game={game}
                team={team}
                value={texts[game.id] ?? String(weight)}
                error={isSubmitted ? errors.get(game.id) : undefined}
                onChangeText={(text) => setTexts((current) => ({ ...current, [game.id]: text }))}
              />
            ),
        )}
      {isSubmitted && errors.size > 0 && <FieldError message="Fix the marked weights to save." />}
      <Button label="Save weights" onPress={saveWeights} />
    </Sheet>
  );
}
