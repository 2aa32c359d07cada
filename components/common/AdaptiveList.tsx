import type { ReactNode } from 'react';

import { Card } from './Card';
import { DataTable, type TableColumn } from './DataTable';
import { ItemList, type ItemSource } from './ItemList';
import { useIsWide } from './useIsWide';

type AdaptiveListProps<Item> = ItemSource<Item> & {
  accessibilityLabel: string;
  columns: readonly TableColumn<Item>[];
  renderCardContent: (item: Item) => ReactNode;
  toolbar?: ReactNode;
  onItemPress?: (item: Item) => void;
};

/** A table in the wide layout and a list of cards on a phone. It fills its parent's height. */
export function AdaptiveList<Item>(props: AdaptiveListProps<Item>) {
  const { accessibilityLabel, columns, renderCardContent, toolbar, onItemPress, ...itemSource } = props;
  const isWide = useIsWide();

  if (isWide) {
    return (
      <DataTable
        {...itemSource}
        accessibilityLabel={accessibilityLabel}
        columns={columns}
        toolbar={toolbar}
        onRowPress={onItemPress}
      />
    );
  }
  return (
    <>
      {toolbar}
      <ItemList
        {...itemSource}
        renderItem={(item) => (
          <Card className="grow" onPress={onItemPress && (() => onItemPress(item))}>
            {renderCardContent(item)}
          </Card>
        )}
      />
    </>
  );
}
