import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { recordStackChange, takeForwardLocation, useForwardHistory } from '@/store/forwardHistory';
import { listStackLocations } from '@/utils/stackLocations';

/** Keeps the forward history for as long as the caller is mounted. */
export function useStackHistory() {
  const navigation = useNavigationContainerRef();
  const [canGoBack, setCanGoBack] = useState(false);
  const canGoForward = useForwardHistory(({ locations }) => locations.length > 0);

  useEffect(() => {
    let previous: ReturnType<typeof listStackLocations> = [];
    function handleStateChange() {
      if (!navigation.isReady()) return;
      const current = listStackLocations(navigation.getRootState());
      recordStackChange(previous, current);
      setCanGoBack(current.length > 1);
      previous = current;
    }
    handleStateChange();
    return navigation.addListener('state', handleStateChange);
  }, [navigation]);

  return { canGoBack, canGoForward };
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
}

export function goForward(): void {
  const location = takeForwardLocation();
  if (location) router.push({ pathname: location.pathname, params: location.params } as Href);
}
