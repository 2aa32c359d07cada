import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { FormChipsField, FormSelectField } from '@/components/common/FormFields';
import { TextLink } from '@/components/common/TextLink';
import { useDisclosure } from '@/components/common/useDisclosure';
import type { AccessFormValues } from '@/components/pages/stakeholders/accessForm';
import { VendorSheet } from '@/components/pages/vendors/VendorSheet';
import type { ScopeOptions } from '@/domain/api/memberships';
import { getOwnVendorIds } from '@/domain/grants';
import { useMember } from '@/services/session/hooks';

const NO_ANSWER = { value: 'no', label: 'No' };
const YES_ANSWER = { value: 'yes', label: 'Yes' };

export function VendorQuestion({ vendors }: Pick<ScopeOptions, 'vendors'>) {
  const member = useMember();
  const form = useFormContext<AccessFormValues>();
  const answer = useWatch({ control: form.control, name: 'vendorAnswer' });
  const creationSheet = useDisclosure();

  return (
    <Card>
      <FormChipsField
        form={form}
        name="vendorAnswer"
        label="Do they work for a vendor?"
        options={member.vendorId === null ? [NO_ANSWER, YES_ANSWER] : [YES_ANSWER]}
      />
      {answer === 'yes' && (
        <FormSelectField
          form={form}
          name="vendorId"
          label="Works for"
          options={vendors.map(({ id, name }) => ({ value: id, label: name }))}
          hint="They see only the sites given to this vendor, and the costs that its people submit."
          emptyMessage="There are no vendors yet."
        />
      )}
      {answer === 'yes' && getOwnVendorIds(member) === null && (
        <TextLink label="Add vendor" icon="add" onPress={creationSheet.open} className="self-start" />
      )}
      {creationSheet.isOpen && (
        <VendorSheet
          onClose={creationSheet.close}
          onSaved={(vendor) => form.setValue('vendorId', vendor.id, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Card>
  );
}
