import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { selectStatus, useSessionStore } from '@/store/sessionStore';

/** Renders `children` for a signed-in user. Anyone else signs in first, then gets their link. */
export function SignedInGuard({ children }: PropsWithChildren) {
  const status = useSessionStore(selectStatus);
  const isSignedIn = status === 'signedIn';
  // The screen that one user signs out from is not a link for the next user to follow.
  const [wasOpenedSignedOut] = useState(!isSignedIn);

  useEffect(() => {
    const { pendingPath } = useSessionStore.getState();
    if (!isSignedIn || !pendingPath) return;
    useSessionStore.setState({ pendingPath: null });
    router.push(pendingPath as Href);
  }, [isSignedIn]);

  if (isSignedIn) return children;
  return (
    <AuthRedirect
      href={status === 'needsProfile' ? '/profile-setup' : '/sign-in'}
      shouldSavePath={wasOpenedSignedOut}
    />
  );
}

function AuthRedirect({ href, shouldSavePath }: { href: Href; shouldSavePath: boolean }) {
  const [requestedPath] = useState(usePathname());

  useEffect(() => {
    if (shouldSavePath && requestedPath !== '/') {
      useSessionStore.setState({ pendingPath: requestedPath });
    }
    // Unlike a replace, this returns to a sign-in form that is already open, with its text.
    router.dismissTo(href);
  }, [href, requestedPath, shouldSavePath]);

  return null;
}
