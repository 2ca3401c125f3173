import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServerNow } from '@/hooks/useServerNow';
import {
  buildResultBody,
  buildResultSchema,
  buildResultValues,
  isPlayed,
  type ResultValues,
} from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';

import { useSaveResult } from './useSaveResult';

const CLOCK_INTERVAL_MS = 10_000;

/** Where the editor goes when it is done: to `nextGame`, or without one back. */
type Exit = { nextGame?: AdminGame };

export function useResultForm(pool: Pool, game: AdminGame, isShared: boolean) {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const saveResult = useSaveResult(pool.id, game);
  const [exit, setExit] = useState<Exit>();
  const [unconfirmedExit, setUnconfirmedExit] = useState<Exit>();
  const form = useForm<ResultValues>({
    resolver: zodResolver(buildResultSchema(pool, game)),
    defaultValues: buildResultValues(pool, game),
  });
  const { isDirty } = form.formState;
  const { reset } = form;
  const status = useWatch({ control: form.control, name: 'status' });
  // The other pools follow the feed, so a result that this pool already has is still early there.
  const isAlreadyPlayed = isPlayed(game.status) && (!isShared || isPlayed(game.feed.status));
  const isEarly = isPlayed(status) && !isAlreadyPlayed && now < Date.parse(game.kickoff);

  // An untouched form follows the game, whose first values may have come from the cache.
  useEffect(() => {
    if (!isDirty) reset(buildResultValues(pool, game), { keepFieldsRef: true });
  }, [game, isDirty, pool, reset]);

  // Navigates after a render, by which time the discard guard is off.
  useEffect(() => {
    if (exit?.nextGame) router.setParams({ gameId: exit.nextGame.id });
    else if (exit) router.back();
  }, [exit]);

  function sendResult(destination: Exit) {
    const body = buildResultBody(form.getValues());
    setUnconfirmedExit(undefined);
    saveResult.mutate({ body, isShared }, { onSuccess: () => setExit(destination) });
  }

  return {
    form,
    status,
    isEarly,
    /** An untouched result is not saved, since that would stop the feed's updates to it. */
    hasChanges: isDirty || (isShared && game.isResultOverridden),
    hasUnsavedChanges: isDirty && !exit,
    isSaving: saveResult.isPending,
    error: saveResult.error,
    isConfirming: unconfirmedExit !== undefined,
    leaveEditor: setExit,
    submitResult: (destination: Exit) =>
      void form.handleSubmit(() => (isEarly ? setUnconfirmedExit : sendResult)(destination))(),
    confirmResult: () => unconfirmedExit && sendResult(unconfirmedExit),
    cancelConfirmation: () => setUnconfirmedExit(undefined),
  };
}
