import { router, useGlobalSearchParams, usePathname, useSegments, type Href } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { selectStatus, useSessionStore } from '@/store/sessionStore';

/** Renders `children` for a signed-in user. Anyone else signs in first, then gets their link. */
export function SignedInGuard({ children }: PropsWithChildren) {
  const status = useSessionStore(selectStatus);
  const isSignedIn = status === 'signedIn';
  // The screen that one user signs out from is not a link for the next user to follow.
  const [wasOpenedSignedOut] = useState(!isSignedIn);

  useEffect(() => {
    const { pendingHref } = useSessionStore.getState();
    if (!isSignedIn || !pendingHref) return;
    useSessionStore.setState({ pendingHref: null });
    router.push(pendingHref);
  }, [isSignedIn]);

  if (isSignedIn) return children;
  return (
    <AuthRedirect
      href={status === 'needsProfile' ? '/profile-setup' : '/sign-in'}
      shouldSaveLink={wasOpenedSignedOut}
    />
  );
}

function AuthRedirect({ href, shouldSaveLink }: { href: Href; shouldSaveLink: boolean }) {
  const [requestedHref] = useState(useRequestedHref());

  useEffect(() => {
    if (shouldSaveLink && requestedHref) useSessionStore.setState({ pendingHref: requestedHref });
    // Unlike a replace, this returns to a sign-in form that is already open, with its text.
    router.dismissTo(href);
  }, [href, requestedHref, shouldSaveLink]);

  return null;
}

/** The current route with its path and query parameters, or null for My Pools. */
function useRequestedHref(): Href | null {
  const pathname = `/${useSegments().join('/')}`;
  const params = useGlobalSearchParams();
  return usePathname() === '/' ? null : ({ pathname, params } as Href);
}
