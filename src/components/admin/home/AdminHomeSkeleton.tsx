import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

export function AdminHomeSkeleton() {
  return (
    <>
      <Skeleton label="Loading this week">
        <SkeletonBlock height={92} radius={radii.card} />
        <SkeletonBlock width={96} height={20} style={{ marginTop: spacing.xl }} />
      </Skeleton>
      <ListSkeleton rowCount={7} label="Loading Admin" />
    </>
  );
}
