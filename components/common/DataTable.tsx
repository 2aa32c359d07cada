import { type ReactNode, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { Checkbox } from './ChoiceRows';
import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { ItemList, type ItemSource } from './ItemList';
import { Text } from './Text';
import { useLayoutWidth } from './useLayoutWidth';

type TableSort<SortKey extends string = string> = { key: SortKey; isDescending: boolean };

export type TableColumn<Item, SortKey extends string = string> = {
  title: string;
  /** A string is rendered as one line of body text. */
  renderCell: (item: Item) => ReactNode;
  /** A fixed width. Without it, the column takes `flex` shares of the remaining width. */
  width?: number;
  flex?: number;
  isRightAligned?: boolean;
  sortKey?: SortKey;
  /** Hides the column while the table is narrower than this. */
  minTableWidth?: number;
};

type TableSelection<Item> = {
  isSelected: (item: Item) => boolean;
  onToggle: (item: Item) => void;
  /** The accessible name of the row's checkbox. */
  getLabel: (item: Item) => string;
  headerState: boolean | 'mixed';
  onToggleAll: (isSelected: boolean) => void;
};

type SortProps<SortKey extends string> = {
  sort?: TableSort<SortKey>;
  onSortChange?: (sort: TableSort<SortKey>) => void;
};

type DataTableProps<Item, SortKey extends string> = ItemSource<Item> &
  SortProps<SortKey> & {
    accessibilityLabel: string;
    columns: readonly TableColumn<Item, SortKey>[];
    /** Search, filters and bulk actions, in a wrapping row above the header. */
    toolbar?: ReactNode;
    selection?: TableSelection<Item>;
    onRowPress?: (item: Item) => void;
  };

function getCellStyle({ width, flex = 1, isRightAligned }: Omit<TableColumn<unknown>, 'renderCell'>) {
  const size = width ? { width } : { flex };
  return { ...size, paddingHorizontal: 8, alignItems: isRightAligned ? 'flex-end' : 'stretch' } as const;
}

function HeaderCell<Item, SortKey extends string>(props: SortProps<SortKey> & { column: TableColumn<Item, SortKey> }) {
  const { column, sort, onSortChange } = props;
  const { sortKey } = column;
  const activeSort = sortKey && sort?.key === sortKey ? sort : undefined;
  const title = (
    <Text variant="caption" weight="medium" color={activeSort ? 'primary' : 'muted'} numberOfLines={1}>
      {column.title}
    </Text>
  );
  if (!sortKey || !onSortChange) return title;

  return (
    <Pressable
      role="button"
      aria-label={`Sort by ${column.title}`}
      onPress={() => onSortChange({ key: sortKey, isDescending: activeSort?.isDescending === false })}
      className="min-h-11 flex-row items-center gap-1 active:opacity-60 web:-outline-offset-2"
    >
      {title}
      {activeSort && <Icon name={activeSort.isDescending ? 'arrowDown' : 'arrowUp'} size={14} color="primary" />}
    </Pressable>
  );
}

function renderDataCell<Item>(column: TableColumn<Item>, item: Item) {
  const content = column.renderCell(item);
  return (
    <View key={column.title} role="cell" className="py-1" style={getCellStyle(column)}>
      {typeof content === 'string' ? <Text numberOfLines={1}>{content}</Text> : content}
    </View>
  );
}

type TableRowProps<Item> = Pick<DataTableProps<Item, string>, 'columns' | 'selection' | 'onRowPress'> & {
  item: Item;
  isLast: boolean;
};

function TableRow<Item>({ item, isLast, columns, selection, onRowPress }: TableRowProps<Item>) {
  const isSelected = selection?.isSelected(item) ?? false;
  const className = joinClassNames(
    'min-h-12 flex-row items-center pr-2',
    !selection && 'pl-2',
    isSelected ? 'bg-tint' : 'bg-card',
    isLast && 'rounded-b-card',
  );
  const dataCells = useMemo(() => columns.map((column) => renderDataCell(column, item)), [columns, item]);
  const cells = (
    <>
      {selection && (
        <View role="cell">
          <Checkbox label={selection.getLabel(item)} isChecked={isSelected} onChange={() => selection.onToggle(item)} />
        </View>
      )}
      {dataCells}
    </>
  );

  if (!onRowPress) {
    // A focusable row lets the keyboard scroll the table.
    return (
      <View role="row" tabIndex={0} className={className}>
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="row"
      onPress={() => onRowPress(item)}
      className={joinClassNames(className, 'active:bg-tint web:-outline-offset-2', !isSelected && 'hover:bg-subtle')}
    >
      {cells}
    </Pressable>
  );
}

/** A virtualised table in a card, for the wide layout. It fills its parent's height. */
export function DataTable<Item, SortKey extends string = string>(props: DataTableProps<Item, SortKey>) {
  const { accessibilityLabel, columns, toolbar, selection, onRowPress, sort, onSortChange, ...itemSource } = props;
  const { width: tableWidth, onLayout } = useLayoutWidth(Infinity);
  const visibleColumns = useMemo(
    () => columns.filter(({ minTableWidth = 0 }) => tableWidth >= minTableWidth),
    [columns, tableWidth],
  );
  const rowCount = itemSource.result.data?.length ?? 0;
  const hasRows = rowCount > 0;

  return (
    // The rows carry the card's background, so a short table ends at its last row.
    <View className={joinClassNames('flex-1 overflow-hidden rounded-card', !hasRows && 'bg-card')}>
      {toolbar ? (
        <View className="flex-row flex-wrap items-center gap-2 border-b border-divider bg-card p-3">{toolbar}</View>
      ) : null}
      <View role={hasRows ? 'table' : 'group'} aria-label={accessibilityLabel} className="flex-1" onLayout={onLayout}>
        {hasRows && (
          <View
            role="row"
            className={joinClassNames(
              'min-h-11 flex-row items-center border-b border-divider bg-subtle pr-2',
              !selection && 'pl-2',
            )}
          >
            {selection && (
              <View role="cell">
                <Checkbox label="Select all rows" isChecked={selection.headerState} onChange={selection.onToggleAll} />
              </View>
            )}
            {visibleColumns.map((column) => (
              <View key={column.title} role="columnheader" style={getCellStyle(column)}>
                <HeaderCell column={column} sort={sort} onSortChange={onSortChange} />
              </View>
            ))}
          </View>
        )}
        <ItemList
          {...itemSource}
          variant="rows"
          renderItem={(item, index) => (
            <TableRow
              item={item}
              isLast={index === rowCount - 1}
              columns={visibleColumns}
              selection={selection}
              onRowPress={onRowPress}
            />
          )}
        />
      </View>
    </View>
  );
}
