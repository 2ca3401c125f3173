import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { HasOfflineLabelContext, useIsOutOfDate } from '@/components/QueryView';
import { OfflineLabel } from '@/components/ui/OfflineLabel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { usePool } from '@/hooks/pools/usePool';

type AdminScreenProps = Omit<ComponentProps<typeof Screen>, 'header'> & {
  title: string;
  subtitle?: string;
  actions?: HeaderAction[];
  /** Pinned under the header, such as a week selector. */
  toolbar?: ReactNode;
  onBack?: () => void;
};

/** A Screen with Admin's header, and the offline label pinned under it. */
export function AdminScreen({
  title,
  subtitle,
  actions,
  toolbar,
  onBack = router.back,
  ...screenProps
}: AdminScreenProps) {
  const { error, dataUpdatedAt } = usePool(useAdminPool().id);
  const isOutOfDate = useIsOutOfDate(error);
  const header = (
    <>
      <ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={onBack} />
      {isOutOfDate && <OfflineLabel updatedAt={dataUpdatedAt} />}
      {toolbar}
    </>
  );

  return (
    <HasOfflineLabelContext value={isOutOfDate}>
      <Screen header={header} {...screenProps} />
    </HasOfflineLabelContext>
  );
}
