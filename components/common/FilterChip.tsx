import { Chip } from './Chip';
import { OptionSheet, type OptionSource } from './OptionSheet';
import { useDisclosure } from './useDisclosure';

const UNFILTERED_VALUE = '';

type FilterChipProps<Value extends string> = OptionSource<Value> & {
  label: string;
  value: Value | undefined;
  /** Called with undefined when the user chooses All. */
  onChange: (value: Value | undefined) => void;
};

export function FilterChip<Value extends string>(props: FilterChipProps<Value>) {
  const { label, value, onChange, options, ...optionSource } = props;
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        accessibilityLabel={`${label} filter${selectedLabel ? `: ${selectedLabel}` : ''}`}
        isSelected={value !== undefined}
        trailingIcon="chevronDown"
        onPress={sheet.open}
      />
      <OptionSheet<Value | typeof UNFILTERED_VALUE>
        {...optionSource}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{ value: UNFILTERED_VALUE, label: 'All' }, ...options]}
        selectedValues={[value ?? UNFILTERED_VALUE]}
        onSelect={(nextValue) => onChange(nextValue === UNFILTERED_VALUE ? undefined : nextValue)}
      />
    </>
  );
}
