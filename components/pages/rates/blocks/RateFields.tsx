import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { IconButton } from '@/components/common/IconButton';
import type { RateCardForm } from '@/components/pages/rates/rateCardForm';
import { RATE_UNIT_LABELS, rateUnitSchema } from '@/domain/api/rates';

const UNIT_OPTIONS = rateUnitSchema.options.map((unit) => ({ value: unit, label: RATE_UNIT_LABELS[unit] }));

type RateFieldsProps = { form: RateCardForm; index: number; currency: string; onRemove: () => void };

export function RateFields({ form, index, currency, onRemove }: RateFieldsProps) {
  const typeName = useWatch({ control: form.control, name: `rates.${index}.type` }) || `element type ${index + 1}`;
  return (
    <View className="flex-row flex-wrap gap-y-2 border-b border-divider py-3 pl-4 pr-1.5">
      <FormTextField
        form={form}
        name={`rates.${index}.type`}
        nextName={`rates.${index}.rate`}
        label="Element type"
        accessibilityLabel={`Element type ${index + 1}`}
        className="mr-2 grow basis-60"
      />
      <View className="shrink grow basis-72 flex-row gap-2">
        <FormTextField
          form={form}
          name={`rates.${index}.rate`}
          label={`Rate (${currency})`}
          accessibilityLabel={`Rate for ${typeName}`}
          placeholder="No rate"
          inputMode="decimal"
          className="flex-1"
        />
        <FormSelectField form={form} name={`rates.${index}.unit`} label="Per" options={UNIT_OPTIONS} className="w-28" />
        <IconButton
          icon="delete"
          iconSize={20}
          color="muted"
          label={`Remove ${typeName}`}
          onPress={onRemove}
          className="-ml-1 mt-1.5"
        />
      </View>
    </View>
  );
}
