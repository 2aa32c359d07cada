import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from './Button';
import { CheckboxRow, RadioRow } from './ChoiceRows';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Spinner } from './Spinner';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_UNSORTED_OPTION_COUNT = 20;

export type SelectOption<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string | null;
  leading?: ReactNode;
  isDisabled?: boolean;
};

export type OptionSource<Value extends string> = {
  options: readonly SelectOption<Value>[];
  /** For options that the server filters. Without it, a long list is filtered locally. */
  remoteSearch?: { value: string; onChange: (search: string) => void };
  /** Offers the search text itself as an option, when no option has that label. */
  createTypedOption?: (text: string) => SelectOption<Value>;
  onEndReached?: () => void;
  isLoading?: boolean;
  emptyMessage?: string;
};

type OptionSheetProps<Value extends string> = OptionSource<Value> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  selectedValues: readonly Value[];
  /** Called with the pressed option's value. A single-choice sheet then closes. */
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
};

function getVisibleOptions<Value extends string>(source: OptionSource<Value>, search: string) {
  const { options, remoteSearch, createTypedOption } = source;
  const searchTerm = search.trim().toLowerCase();
  if (remoteSearch || !searchTerm) return options;

  const matches = options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchTerm),
  );
  const hasExactMatch = matches.some(({ label }) => label.toLowerCase() === searchTerm);
  return createTypedOption && !hasExactMatch ? [...matches, createTypedOption(search.trim())] : matches;
}

/** In a long list the selection would be off screen, so it moves to the top. */
function moveSelectionFirst<Value extends string>(options: readonly SelectOption<Value>[], values: readonly Value[]) {
  if (options.length <= MAX_UNSORTED_OPTION_COUNT) return options;
  const valueSet = new Set(values);
  return [
    ...options.filter(({ value }) => valueSet.has(value)),
    ...options.filter(({ value }) => !valueSet.has(value)),
  ];
}

function OpenOptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { onClose, title, options, remoteSearch, selectedValues, onSelect, isMultiple, isLoading } = props;
  const [localSearch, setLocalSearch] = useState('');
  const [initialValues] = useState(selectedValues);
  const search = remoteSearch ?? { value: localSearch, onChange: setLocalSearch, debounceMs: 0 };
  const isSearchable =
    Boolean(remoteSearch ?? props.createTypedOption) || options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const emptyMessage = search.value ? 'Nothing matches your search.' : (props.emptyMessage ?? 'Nothing to choose yet.');

  function selectAndClose(value: Value) {
    onClose();
    onSelect(value);
  }

  function renderOption({ value, ...option }: SelectOption<Value>) {
    const rowProps = { ...option, isChecked: selectedValues.includes(value), className: 'px-4 hover:bg-subtle' };
    if (isMultiple) return <CheckboxRow {...rowProps} onChange={() => onSelect(value)} />;
    return <RadioRow {...rowProps} onSelect={() => selectAndClose(value)} />;
  }

  return (
    <Sheet
      isOpen
      isFlush
      onClose={onClose}
      title={title}
      subtitle={isMultiple ? `${selectedValues.length} selected` : undefined}
      footer={isMultiple && <Button label="Done" onPress={onClose} className="flex-1" />}
    >
      {isSearchable && (
        <SearchField
          {...search}
          placeholder={props.createTypedOption ? 'Search or type your own' : 'Search'}
          accessibilityLabel="Search options"
          className="mx-4 my-2"
        />
      )}
      {/* A FlatList, because a short list must size the sheet and FlashList has no intrinsic height. */}
      <FlatList
        data={moveSelectionFirst(getVisibleOptions(props, localSearch), initialValues)}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        onEndReached={props.onEndReached}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={isSearchable ? { height: 400 } : undefined}
        contentContainerStyle={{ paddingBottom: 12 }}
        ListEmptyComponent={
          <View className="items-center p-6">
            {isLoading ? <Spinner /> : <Text color="muted">{emptyMessage}</Text>}
          </View>
        }
      />
    </Sheet>
  );
}

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  // Unmounting resets the search between openings.
  return props.isOpen ? <OpenOptionSheet {...props} /> : null;
}
