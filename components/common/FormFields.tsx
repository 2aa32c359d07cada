import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';

import { ChipsField, type ChipsFieldProps } from './ChipsField';
import { DateField, type DateFieldProps } from './DateField';
import { MultiSelectField, type MultiSelectFieldProps, SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

type Binding<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** The props of a field, with those that react-hook-form supplies replaced by `form` and `name`. */
type BoundProps<FieldProps, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<FieldProps, 'value' | 'values' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useBoundField<Values extends FieldValues, Output>({ form, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, frameProps: { ref, error: fieldState.error?.message } };
}

/** `nextName` is the field that the return key focuses. */
export function FormTextField<Values extends FieldValues, Output>(
  props: BoundProps<TextFieldProps, Values, Output> & { nextName?: FieldPath<Values> },
) {
  const { form, name, nextName, ...fieldProps } = props;
  const { value, onChange, onBlur, frameProps } = useBoundField({ form, name });
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : { enterKeyHint: props.multiline ? undefined : 'done' };
  return (
    <TextField
      {...returnKeyProps}
      {...fieldProps}
      {...frameProps}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>(
  props: BoundProps<SelectFieldProps<string>, Values, Output>,
) {
  const { form, name, ...fieldProps } = props;
  const { value, onChange, frameProps } = useBoundField({ form, name });
  return <SelectField<string> {...fieldProps} {...frameProps} value={value} onChange={onChange} />;
}

export function FormMultiSelectField<Values extends FieldValues, Output>(
  props: BoundProps<MultiSelectFieldProps<string>, Values, Output>,
) {
  const { form, name, ...fieldProps } = props;
  const { value, onChange, frameProps } = useBoundField({ form, name });
  return <MultiSelectField<string> {...fieldProps} {...frameProps} values={value ?? []} onChange={onChange} />;
}

export function FormDateField<Values extends FieldValues, Output>(props: BoundProps<DateFieldProps, Values, Output>) {
  const { form, name, ...fieldProps } = props;
  const { value, onChange, frameProps } = useBoundField({ form, name });
  return <DateField {...fieldProps} {...frameProps} value={value} onChange={onChange} />;
}

export function FormChipsField<Values extends FieldValues, Output>(
  props: BoundProps<ChipsFieldProps<string>, Values, Output>,
) {
  const { form, name, ...fieldProps } = props;
  const { value, onChange, frameProps } = useBoundField({ form, name });
  return <ChipsField<string> {...fieldProps} {...frameProps} value={value} onChange={onChange} />;
}
