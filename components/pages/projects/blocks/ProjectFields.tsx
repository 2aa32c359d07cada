import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/ChoiceRows';
import { CURRENCY_OPTIONS } from '@/components/common/currencyOptions';
import { FormDateField, FormSelectField, FormTextField } from '@/components/common/FormFields';
import { Text } from '@/components/common/Text';
import { AmountField } from '@/components/pages/costs/blocks/AmountField';
import type { ProjectForm } from '@/components/pages/projects/projectForm';

type ProjectFieldsProps = {
  form: ProjectForm;
  capDisabledReason?: string;
  currencyDisabledReason?: string;
  rateCardField?: ReactNode;
};

export function ProjectFields({ form, capDisabledReason, currencyDisabledReason, rateCardField }: ProjectFieldsProps) {
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { field: designApproval } = useController({ control: form.control, name: 'requiresDesignApproval' });

  return (
    <>
      <FormTextField form={form} name="name" nextName="client" label="Project name" autoCapitalize="words" />
      <FormTextField form={form} name="client" label="Client" autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormDateField form={form} name="startDate" label="Start date" className="flex-1" />
        <FormDateField form={form} name="endDate" label="End date" className="flex-1" />
      </View>

      <Text role="heading" aria-level={2} variant="label" className="mt-1">
        Budget
      </Text>
      <FormSelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        isDisabled={Boolean(capDisabledReason ?? currencyDisabledReason)}
        hint={currencyDisabledReason}
      />
      <AmountField
        form={form}
        name="costCap"
        label="Cost cap"
        currency={currency}
        isDisabled={Boolean(capDisabledReason)}
        hint={capDisabledReason ?? 'Costs past the cap are refused.'}
      />
      {rateCardField}

      <Card isFlush>
        <SwitchRow
          label="Require design approval"
          description="A site’s deployment stays blocked until its design is approved."
          isChecked={designApproval.value}
          onChange={designApproval.onChange}
          className="my-1 px-4"
        />
      </Card>
    </>
  );
}
