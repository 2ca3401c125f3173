import { useCallback, useState } from 'react';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { UnsentPicksBanner } from '@/components/picks/UnsentPicksBanner';
import { useSessionStore } from '@/store/sessionStore';

export default function SignInRoute() {
  // A user is still stored only when their session expired.
  const expiredUser = useSessionStore((session) => session.user);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailForm = useCallback(() => setIsCodeSent(false), []);

  function showCodeForm(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthScreen>
      {expiredUser && <UnsentPicksBanner email={expiredUser.email} />}
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={showEmailForm} />
      ) : (
        <EmailForm
          defaultEmail={email}
          isSessionExpired={expiredUser !== null}
          onCodeSent={showCodeForm}
        />
      )}
    </AuthScreen>
  );
}
