import { getStringAsync } from 'expo-clipboard';
import { Redirect, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/Toast';
import { CODE_LENGTH } from '@/constants/codes';
import { spacing } from '@/constants/theme';
import { useInvitePreview } from '@/hooks/invites/useInvitePreview';
import { getErrorMessage, hasErrorCode, isTransientError } from '@/services/api/errors';
import { extractInviteCode, parseInviteCode } from '@/utils/invites';

import { InvitePreviewSheet } from './InvitePreviewSheet';

export function JoinScreen({ initialCode = '' }: { initialCode?: string }) {
  const router = useRouter();
  const toast = useToast();
  const [code, setCode] = useState(initialCode);
  const [isPreviewDismissed, setIsPreviewDismissed] = useState(false);
  const isComplete = code.length === CODE_LENGTH;
  const { data: preview, error, isFetching, refetch } = useInvitePreview(isComplete ? code : null);
  const errorMessage = error ? getErrorMessage(error) : undefined;
  const isCodeUnknown = hasErrorCode(error, 'code_not_found');

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setIsPreviewDismissed(false);
  }

  async function findPool() {
    await refetch();
    setIsPreviewDismissed(false);
  }

  async function pasteCode() {
    const pastedCode = parseInviteCode(await getStringAsync());
    if (pastedCode) changeCode(pastedCode);
    else toast.showError('Copy an invite code or link first.');
  }

  if (preview?.joinedPoolId) return <Redirect href={`/pools/${preview.joinedPoolId}`} />;
  return (
    <Screen
      header={<ScreenHeader title="Join pool" onClose={router.back} />}
      footer={
        <Button
          label={isTransientError(error) ? 'Try again' : 'Find pool'}
          isDisabled={!isComplete}
          isLoading={isFetching}
          onPress={findPool}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title" align="center">
          Enter your invite code
        </AppText>
        <AppText color="textSecondary" align="center">
          You’ll see the pool before you join.
        </AppText>
      </View>
      <CodeInput
        label="Invite code"
        characterSet="alphanumeric"
        value={code}
        onChange={changeCode}
        extractCode={extractInviteCode}
        error={isCodeUnknown ? errorMessage : undefined}
        autoFocus={!initialCode}
      />
      {errorMessage && !isCodeUnknown && <Banner tone="error" message={errorMessage} />}
      {isCodeUnknown && (
        <AppText color="textSecondary">
          Codes never use zero, one, or the letters I, L and O. If yours looks right, the
          commissioner may have replaced it.
        </AppText>
      )}
      <Button
        label="Paste code or link"
        icon="clipboard-outline"
        variant="text"
        onPress={pasteCode}
      />
      {preview && !error && !isPreviewDismissed && (
        <InvitePreviewSheet
          code={code}
          preview={preview}
          onClose={() => setIsPreviewDismissed(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.md },
});
