import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components';

export function CardFormSkeleton() {
  return (
    <View className="absolute inset-0 bg-background">
      <SkeletonGroup className="gap-10 px-gutter pt-10">
        <Skeleton className="h-button rounded-control" />
        <View className="flex-row gap-3">
          <Skeleton className="h-button flex-1 rounded-control" />
          <Skeleton className="h-button flex-1 rounded-control" />
        </View>
        <Skeleton className="h-button rounded-control" />
      </SkeletonGroup>
    </View>
  );
}
