import type { UseFormReturn } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { TextLink } from '@/components/common/TextLink';
import { useAssignmentOptions } from '@/components/pages/sites/useAssignmentOptions';
import { usePositionRequest } from '@/components/pages/sites/usePositionRequest';
import { useMember } from '@/services/session/hooks';

import type { SiteFormOutput, SiteFormValues } from './siteFormSchema';

// iOS's numeric keypads have no minus sign.
const DEGREES_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);
const DEGREES_DECIMAL_COUNT = 6;

type FieldsProps = { form: UseFormReturn<SiteFormValues, unknown, SiteFormOutput> };

function LocationCard({ form }: FieldsProps) {
  const { scopeType, scopeIds } = useMember();
  const { requestPosition, isLocating } = usePositionRequest((point) => {
    for (const name of ['latitude', 'longitude'] as const) {
      form.setValue(name, point[name].toFixed(DEGREES_DECIMAL_COUNT), { shouldDirty: true });
    }
    form.clearErrors(['latitude', 'longitude']);
  });

  return (
    <Card title="Location">
      <FormTextField form={form} name="address" label="Address" nextName="city" autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="city"
          label="City"
          nextName="region"
          autoCapitalize="words"
          className="flex-1"
        />
        <FormTextField
          form={form}
          name="region"
          label="Region"
          nextName="latitude"
          autoCapitalize="words"
          hint={scopeType === 'region' ? `Yours: ${scopeIds.join(', ')}` : undefined}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="latitude"
          label="Latitude"
          nextName="longitude"
          keyboardType={DEGREES_KEYBOARD}
          className="flex-1"
        />
        <FormTextField
          form={form}
          name="longitude"
          label="Longitude"
          nextName="contactRole"
          keyboardType={DEGREES_KEYBOARD}
          className="flex-1"
        />
      </View>
      <TextLink
        icon="myLocation"
        label={isLocating ? 'Finding your position…' : 'Use my position'}
        isDisabled={isLocating}
        onPress={requestPosition}
        className="self-start"
      />
    </Card>
  );
}

export function SiteFields({ form }: FieldsProps) {
  return (
    <>
      <Card title="Store" accessory="Required">
        <FormTextField
          form={form}
          name="storeId"
          label="Store ID"
          nextName="name"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField form={form} name="name" label="Name" nextName="address" autoCapitalize="words" />
      </Card>
      <LocationCard form={form} />
      <Card title="Contact">
        <FormTextField
          form={form}
          name="contactRole"
          label="Contact role"
          nextName="contactPhone"
          hint="Who to ask for, such as the store manager"
        />
        <FormTextField form={form} name="contactPhone" label="Contact phone" inputMode="tel" />
      </Card>
    </>
  );
}

export function AssignmentFields({ form, projectId }: FieldsProps & { projectId: string }) {
  const { assigneeOptions, vendorOptions, fetchMoreVendors } = useAssignmentOptions(projectId);
  return (
    <Card title="Assignment">
      <FormSelectField form={form} name="assigneeId" label="Assignee" options={assigneeOptions} />
      <FormSelectField
        form={form}
        name="vendorId"
        label="Vendor"
        options={vendorOptions}
        onEndReached={fetchMoreVendors}
      />
    </Card>
  );
}
