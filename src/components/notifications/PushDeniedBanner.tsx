import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useHasPool } from '@/hooks/pools/useMyPools';

/** Renders nothing unless the user has turned notifications off for the app. */
export function PushDeniedBanner() {
  const { pushGateway } = useServices();
  const isDenied = usePushPermission() === 'denied';
  // Android 13 reports a denial before its first prompt, which waits for the first pool.
  const hasBeenAsked = useHasPool();
  if (!isDenied || !hasBeenAsked) return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="We can’t remind you before your picks lock."
      action={{ label: 'Open settings', onPress: () => void pushGateway.openSettings() }}
    />
  );
}
