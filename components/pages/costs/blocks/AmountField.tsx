import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { createTypedAmountSchema } from '@/domain/money';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

type AmountFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'error'> & {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  currency: string;
  /** Shown while the form has no error of its own for this field. */
  error?: string | null;
};

/** Repeats the amount under the field, formatted, so that a missing zero or a misplaced separator is noticed. */
export function AmountField<Values extends FieldValues, Output>(props: AmountFieldProps<Values, Output>) {
  const { form, name, currency, label, hint, error, ...textFieldProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const amount = createTypedAmountSchema(currency).safeParse(value).data;

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      label={`${label} (${currency})`}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error ?? undefined}
      hint={joinDetails(amount && formatMoney(amount, currency), hint)}
      inputMode="decimal"
      enterKeyHint="done"
      autoComplete="off"
    />
  );
}
