import { useEffect } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  restorePendingPicks,
  selectPendingPickCount,
  usePendingPicksStore,
} from '@/store/pendingPicks';
import { pluralize } from '@/utils/formatText';

/** For the sign-in screen, after the session of `email` expired with picks still pending. */
export function UnsentPicksBanner({ email }: { email: string }) {
  const pickCount = usePendingPicksStore(selectPendingPickCount);

  // The sync, which otherwise reads the stored picks, runs only while a user is signed in.
  useEffect(() => {
    void restorePendingPicks();
  }, []);

  if (pickCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${pluralize(pickCount, 'pick')} not saved yet`}
      message={`Sign in as ${email} to send your picks. Signing in with another address deletes them.`}
    />
  );
}
