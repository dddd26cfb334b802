import { View } from 'react-native';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components';

const TILE_NUMBERS = [1, 2, 3, 4];

export function HomeSkeleton() {
  return (
    <>
      <SkeletonGroup className="items-center gap-3 pb-6 pt-1">
        <Skeleton className="h-3 w-24 rounded-full" />
        <Skeleton className="h-10 w-52 rounded-control" />
        <Skeleton className="h-3 w-36 rounded-full" />
        <Skeleton className="mt-2 h-20 w-full rounded-card" />
        <View className="w-full flex-row gap-2">
          {TILE_NUMBERS.map((tileNumber) => (
            <Skeleton key={tileNumber} className="h-[72px] flex-1 rounded-control" />
          ))}
        </View>
      </SkeletonGroup>
      <SkeletonRows count={6} />
    </>
  );
}
