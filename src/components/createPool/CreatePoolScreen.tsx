import { Redirect, Stack, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/Toast';
import { useCreatePool } from '@/hooks/pools/useCreatePool';
import { useNewPoolForm } from '@/hooks/pools/useNewPoolForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { buildPoolRequest } from '@/schemas/newPool';
import type { Pool } from '@/services/api/models';
import { useSessionStore } from '@/store/sessionStore';

import { DetailsStep } from './DetailsStep';
import { FormatStep } from './FormatStep';
import { describeInvitees, RenewalBanner } from './RenewalBanner';
import { RulesStep } from './RulesStep';
import { StepButtons } from './StepButtons';
import { StepProgress } from './StepProgress';
import { SubmitFooter } from './SubmitFooter';

const STEPS = ['Format', 'Details', 'Rules'] as const;
const DETAILS_FIELDS = ['name', 'boxGameId', 'awayTeam', 'homeTeam', 'kickoff'] as const;

/** With `renewedPool`, the form starts from that pool's settings and its members are invited. */
export function CreatePoolScreen({ renewedPool }: { renewedPool?: Pool }) {
  const router = useRouter();
  const toast = useToast();
  const displayName = useSessionStore((session) => session.user?.displayName ?? '');
  const { form, leaguesQuery, league, hasInput } = useNewPoolForm(renewedPool);
  const createPool = useCreatePool(renewedPool?.id);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isSubmitting = createPool.isPending || createPool.isSuccess;

  const openPreviousStep = useCallback(() => setStepIndex((index) => Math.max(0, index - 1)), []);
  useHardwareBack(stepIndex > 0 ? openPreviousStep : undefined);

  async function openNextStep() {
    if (step === 'Details' && !(await form.trigger(DETAILS_FIELDS, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    createPool.reset();
    setStepIndex(stepIndex + 1);
  }

  function announceInvitations() {
    const invitees = renewedPool && describeInvitees(renewedPool);
    if (invitees) toast.showSuccess(`Invited ${invitees}`);
  }

  const submitPool = form.handleSubmit(
    (pool) =>
      createPool.mutate(buildPoolRequest(pool, { league, displayName }), {
        onSuccess: announceInvitations,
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
  const footer =
    step === 'Rules' ? (
      <SubmitFooter
        league={league}
        requestError={createPool.error}
        isSubmitting={isSubmitting}
        onSubmit={submitPool}
        onBack={openPreviousStep}
      />
    ) : (
      <StepButtons
        label="Next"
        isDisabled={step === 'Details' && !leaguesQuery.data}
        onPress={openNextStep}
        onBack={stepIndex > 0 ? openPreviousStep : undefined}
      />
    );

  return (
    <FormProvider {...form}>
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      {/* The key starts each step scrolled to its top. */}
      <Screen key={step} header={header} footer={footer}>
        {renewedPool && <RenewalBanner pool={renewedPool} />}
        {step === 'Format' && <FormatStep />}
        {step === 'Details' && (
          <DetailsStep leaguesQuery={leaguesQuery} league={league} displayName={displayName} />
        )}
        {step === 'Rules' && <RulesStep league={league} displayName={displayName} />}
      </Screen>
      {createPool.isSuccess ? (
        <Redirect href={`/pools/${createPool.data.id}?isNew=true`} />
      ) : (
        <DiscardGuard hasUnsavedChanges={hasInput} title="Discard this pool?" />
      )}
    </FormProvider>
  );
}
