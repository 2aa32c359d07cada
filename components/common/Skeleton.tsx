import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { joinClassNames } from './classNames';

/** One grey block. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={joinClassNames('rounded-badge bg-track web:animate-pulse', className)} />;
}

function RepeatedSkeleton({ count, className, children }: { count: number; className?: string; children: ReactNode }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={className}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}

export function CardsSkeleton({ count = 4 }: { count?: number }) {
  return (
    <RepeatedSkeleton count={count} className="gap-3">
      <Card>
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
        <View className="flex-row gap-2">
          <Skeleton className="h-6 w-28" />
          <Skeleton className="h-6 w-32" />
        </View>
      </Card>
    </RepeatedSkeleton>
  );
}

export function RowsSkeleton({ count = 6 }: { count?: number }) {
  return (
    <RepeatedSkeleton count={count}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <Skeleton className="h-9 w-9" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-1/2" />
          <Skeleton className="h-3 w-1/3" />
        </View>
      </View>
    </RepeatedSkeleton>
  );
}
