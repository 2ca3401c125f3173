import { Redirect, Stack, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { QueryView } from '@/components/QueryView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useCreatePool } from '@/hooks/pools/useCreatePool';
import { useNewPoolForm } from '@/hooks/pools/useNewPoolForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { buildPoolRequest } from '@/schemas/newPool';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { useSessionStore } from '@/store/sessionStore';

import { DetailsStep } from './DetailsStep';
import { FormatStep } from './FormatStep';
import { RenewalBanner } from './RenewalBanner';
import { RulesStep } from './RulesStep';
import { StepProgress } from './StepProgress';

const STEPS = ['Format', 'Details', 'Rules'] as const;
const DETAILS_FIELDS = ['name', 'boxGameId', 'awayTeam', 'homeTeam', 'kickoff'] as const;

/** With `renewedPool`, the form starts from that pool's settings and its members are invited. */
export function CreatePoolScreen({ renewedPool }: { renewedPool?: Pool }) {
  const router = useRouter();
  const toast = useToast();
  const displayName = useSessionStore((session) => session.user?.displayName ?? '');
  const { form, leaguesQuery, league, hasInput } = useNewPoolForm(renewedPool);
  const createPool = useCreatePool();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  const openPreviousStep = useCallback(() => setStepIndex((index) => Math.max(0, index - 1)), []);
  useHardwareBack(stepIndex > 0 ? openPreviousStep : undefined);

  async function openNextStep() {
    if (step === 'Details' && !(await form.trigger(DETAILS_FIELDS, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    createPool.reset();
    setStepIndex(stepIndex + 1);
  }

  const submitPool = form.handleSubmit(
    (pool) =>
      createPool.mutate({
        ...buildPoolRequest(pool, { league, displayName }),
        renewedPoolId: renewedPool?.id,
      }),
    (errors) => {
      // A kickoff can pass while the user is on the last step.
      if (DETAILS_FIELDS.some((name) => errors[name])) openPreviousStep();
      toast.showError('Check the highlighted field.');
    },
  );

  const header = (
    <>
      <ScreenHeader title={renewedPool ? 'Renew pool' : 'Create pool'} onClose={router.back} />
      <StepProgress steps={STEPS} stepIndex={stepIndex} />
    </>
  );
  const footer = (
    <>
      {step === 'Rules' && createPool.error && (
        <Banner tone="error" message={getErrorMessage(createPool.error)} />
      )}
      <View style={styles.buttons}>
        {stepIndex > 0 && (
          <Button
            label="Back"
            variant="outlined"
            isDisabled={createPool.isPending}
            onPress={openPreviousStep}
            style={styles.backButton}
          />
        )}
        <Button
          label={step === 'Rules' ? 'Create pool' : 'Next'}
          isDisabled={step === 'Details' && !leaguesQuery.data}
          isLoading={createPool.isPending || createPool.isSuccess}
          onPress={step === 'Rules' ? submitPool : openNextStep}
          style={styles.nextButton}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      {/* The key starts each step scrolled to its top. */}
      <Screen key={step} header={header} footer={footer}>
        {renewedPool && step !== 'Details' && <RenewalBanner pool={renewedPool} />}
        {step === 'Format' && <FormatStep />}
        {step === 'Details' && (
          <QueryView query={leaguesQuery} skeleton={<ListSkeleton rowCount={4} />}>
            {(leagues) => (
              <DetailsStep leagues={leagues} league={league} displayName={displayName} />
            )}
          </QueryView>
        )}
        {step === 'Rules' && <RulesStep />}
      </Screen>
      {createPool.isSuccess ? (
        <Redirect href={`/pools/${createPool.data.id}?isNew=true`} />
      ) : (
        <DiscardGuard hasUnsavedChanges={hasInput} title="Discard this pool?" />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  backButton: { flex: 1 },
  nextButton: { flex: 2 },
});
