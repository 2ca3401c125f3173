import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { CODE_LENGTH } from '@/constants/codes';
import { useVerifyCode } from '@/hooks/auth/useSignIn';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getErrorMessage, isTransientError } from '@/services/api/errors';

import { AuthHeading } from './AuthHeading';
import { ResendCodeButton } from './ResendCodeButton';

type CodeFormProps = { email: string; onChangeEmail: () => void };

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  useHardwareBack(onChangeEmail);

  function changeCode(newCode: string) {
    setCode(newCode);
    if (verifyCode.isError) verifyCode.reset();
  }

  function submitCode(completeCode: string) {
    verifyCode.mutate(completeCode, {
      onError: (error) => {
        // A refused code must be retyped; one that never reached the server can be sent again.
        if (!isTransientError(error)) setCode('');
      },
    });
  }

  return (
    <>
      <AuthHeading
        title="Check your e-mail"
        message={`Enter the code we sent to ${email}.\nIt works for 10 minutes.`}
      />
      <CodeInput
        label="Sign-in code"
        autoFocus
        value={code}
        onChange={changeCode}
        onComplete={submitCode}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      />
      <Button
        label={isTransientError(verifyCode.error) ? 'Try again' : 'Sign in'}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <Button label="Change e-mail" variant="text" isCompact onPress={onChangeEmail} />
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
