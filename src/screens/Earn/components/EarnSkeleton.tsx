import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components';

export function EarnSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton className="h-[170px] rounded-card" />
      </SkeletonGroup>
      <SkeletonRows />
    </>
  );
}
