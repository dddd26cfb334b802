import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components';

export function HomeSkeleton() {
  return (
    <>
      <SkeletonGroup className="items-center gap-3 pb-6 pt-1">
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="h-10 w-52 rounded-control" />
        <Skeleton className="h-3 w-36 rounded-full" />
        <Skeleton className="mt-2 h-20 w-full rounded-card" />
        <Skeleton className="h-[72px] w-full rounded-control" />
      </SkeletonGroup>
      <SkeletonRows count={4} />
    </>
  );
}
