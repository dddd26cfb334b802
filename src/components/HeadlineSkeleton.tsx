import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder of a screen with a centred icon and headline above a card. */
export function HeadlineSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-4 pt-2">
      <Skeleton className="h-16 w-16 rounded-full" />
      <Skeleton className="h-9 w-44 rounded-control" />
      <Skeleton className="h-3 w-60 rounded-full" />
      <Skeleton className="mt-3 h-44 self-stretch rounded-card" />
    </SkeletonGroup>
  );
}
