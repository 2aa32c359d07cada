import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type QuerySource, QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';

import { Screen } from './Screen';

const FIELD_COUNT = 4;

function FormSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3 wide:gap-4">
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="h-14 justify-center gap-2 rounded-card border border-divider bg-card px-3.5">
          <Skeleton className="h-2.5 w-20" />
          <Skeleton className="h-4 w-2/5" />
        </View>
      ))}
    </View>
  );
}

export type LoadingScreenProps = {
  title: string;
  /** Gives the screen the width and the skeleton of a form. */
  isForm?: boolean;
  skeleton?: ReactNode;
};

/** Shows the skeleton or the error of `result`, in place of a screen that cannot render without its data. */
export function LoadingScreen({
  title,
  isForm,
  skeleton,
  result,
}: LoadingScreenProps & { result: QuerySource<unknown> }) {
  return (
    <Screen title={title} isNarrow={isForm}>
      <QueryView result={result} skeleton={isForm ? <FormSkeleton /> : skeleton} />
    </Screen>
  );
}
