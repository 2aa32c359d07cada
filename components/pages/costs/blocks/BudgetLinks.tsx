import Big from 'big.js';
import { FlatList, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Sheet } from '@/components/common/Sheet';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useAppNavigation } from '@/components/layout/navigation';
import { LinkTile } from '@/components/pages/projects/blocks/LinkTile';
import type { CapChange } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { useCapChangeList } from '@/services/api/costs';
import { formatDateTime } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

function describeCapChange({ previousCap, newCap }: CapChange, currency: string) {
  if (previousCap === null || Big(newCap).eq(previousCap)) return { icon: 'flag', title: 'Cap set' } as const;
  const previousAmount = formatMoney(previousCap, currency);
  if (Big(newCap).gt(previousCap)) return { icon: 'arrowUp', title: `Raised from ${previousAmount}` } as const;
  return { icon: 'arrowDown', title: `Lowered from ${previousAmount}` } as const;
}

function CapHistory({ project }: { project: Project }) {
  const result = useCapChangeList({ id: project.id });
  return (
    <QueryView isCompact result={result} skeleton={<RowsSkeleton count={2} />}>
      {(changes) => (
        <FlatList
          data={changes}
          onEndReached={result.fetchNextPage}
          contentContainerClassName="pb-3"
          renderItem={({ item: change }) => (
            <ListRow
              {...describeCapChange(change, project.currency)}
              subtitle={joinDetails(change.changedByName, formatDateTime(change.changedAt))}
              trailing={<Text variant="label">{formatMoney(change.newCap, project.currency)}</Text>}
            />
          )}
        />
      )}
    </QueryView>
  );
}

export function BudgetLinks({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const history = useDisclosure();
  return (
    <View className="flex-row gap-3">
      <LinkTile
        label="Rate card"
        icon="calculator"
        onPress={() => navigation.navigate('RateCard', { projectId: project.id })}
      />
      <LinkTile label="Cap history" icon="history" onPress={history.open} />
      <Sheet isFlush isOpen={history.isOpen} onClose={history.close} title="Cap history">
        <CapHistory project={project} />
      </Sheet>
    </View>
  );
}
