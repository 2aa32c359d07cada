import { OptionSheet, type OptionSource } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';
import { useDisclosure } from './useDisclosure';

const MAX_LISTED_LABEL_COUNT = 3;

type BaseProps<Value extends string> = PickerFieldProps & OptionSource<Value>;

type OptionFieldProps<Value extends string> = BaseProps<Value> & {
  valueText?: string;
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
};

function OptionField<Value extends string>({ ref, ...props }: OptionFieldProps<Value>) {
  const { label, valueText, placeholder, isDisabled, error, hint, className, ...sheetProps } = props;
  const fieldProps = { label, valueText, placeholder, isDisabled, error, hint, className };
  const sheet = useDisclosure();
  return (
    <>
      <PickerField {...fieldProps} ref={ref} onPress={sheet.open} />
      <OptionSheet {...sheetProps} title={label} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

export type SelectFieldProps<Value extends string> = BaseProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>({ value, onChange, ...props }: SelectFieldProps<Value>) {
  const selectedOption = props.options.find((option) => option.value === value);
  const selectedValues = selectedOption ? [selectedOption.value] : [];
  const typedValue = props.createTypedOption && value ? value : undefined;
  return (
    <OptionField
      {...props}
      valueText={selectedOption?.label ?? typedValue}
      selectedValues={selectedValues}
      onSelect={onChange}
    />
  );
}

export type MultiSelectFieldProps<Value extends string> = BaseProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function MultiSelectField<Value extends string>({ values, onChange, ...props }: MultiSelectFieldProps<Value>) {
  const labels = props.options.filter((option) => values.includes(option.value)).map((option) => option.label);
  const canListLabels = labels.length === values.length && labels.length <= MAX_LISTED_LABEL_COUNT;

  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value]);
  }

  return (
    <OptionField
      {...props}
      isMultiple
      valueText={canListLabels ? labels.join(', ') : `${values.length} selected`}
      selectedValues={values}
      onSelect={toggleValue}
    />
  );
}
