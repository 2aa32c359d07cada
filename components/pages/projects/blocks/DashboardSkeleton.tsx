import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { RowsSkeleton, Skeleton } from '@/components/common/Skeleton';
import { useHasRoomForColumns } from '@/components/pages/projects/useHasRoomForColumns';

const SUMMARY_CARD_COUNT = 3;

export function DashboardSkeleton() {
  const isRow = useHasRoomForColumns();
  return (
    <>
      <View className={isRow ? 'flex-col-reverse gap-4' : 'gap-3'}>
        <Skeleton className="h-11 wide:w-[570px]" />
        <View className={isRow ? 'flex-row gap-4' : 'gap-3'}>
          {Array.from({ length: SUMMARY_CARD_COUNT }, (_, index) => (
            <Card key={index} className="h-36 grow justify-between">
              <Skeleton className="h-4 w-1/3" />
              <Skeleton className="h-2" />
              <Skeleton className="h-3 w-4/5" />
              <Skeleton className="h-3 w-3/5" />
            </Card>
          ))}
        </View>
      </View>
      <Card isFlush>
        <RowsSkeleton count={isRow ? 6 : 2} />
      </Card>
    </>
  );
}
