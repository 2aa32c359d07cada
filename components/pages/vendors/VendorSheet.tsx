import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { showWriteToast } from '@/components/common/toasts';
import { type Vendor, type VendorInput, vendorInputSchema } from '@/domain/api/vendors';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { getChangedFields } from '@/utils/changedFields';

type VendorSheetProps = {
  /** The vendor to edit. Without it, the sheet adds one. */
  vendor?: Vendor;
  outboxRef?: string;
  onClose: () => void;
  onSaved?: (vendor: Vendor) => void;
  onDelete?: () => void;
};

export function VendorSheet({ vendor, outboxRef, onClose, onSaved, onDelete }: VendorSheetProps) {
  const creation = useOutboxWrite('createVendor', outboxRef);
  const update = useOutboxWrite('updateVendor', outboxRef);
  const savedValues: VendorInput = { name: vendor?.name ?? '', region: vendor?.region ?? '' };
  const form = useForm({
    resolver: zodResolver(vendorInputSchema),
    defaultValues: useReopenedFormValues<VendorInput>(outboxRef) ?? savedValues,
  });
  useReopenedRefusal(form, outboxRef);
  const { errors, isSubmitting } = form.formState;
  const title = vendor ? 'Edit vendor' : 'Add vendor';

  const saveVendor = form.handleSubmit(async (values) => {
    const formRoute = { name: 'Vendors', params: vendor && { vendorId: vendor.id } };
    const details = { title, subtitle: values.name, formRoute, formValues: values };
    const result = vendor
      ? await update.submit(
          { id: vendor.id, body: getChangedFields(savedValues, values) },
          { ...details, targetIds: [vendor.id] },
        )
      : await creation.submit({ body: values }, details);
    if (result.status === 'refused') return applyFieldErrors(form, result.error);

    if (result.status === 'sent') onSaved?.(result.response);
    onClose();
    showWriteToast(result, vendor ? 'Vendor saved' : 'Vendor added');
  });

  const footer = (
    <>
      {onDelete && <Button label="Delete" variant="danger" onPress={onDelete} className="grow" />}
      <Button label="Save vendor" isLoading={isSubmitting} onPress={saveVendor} className="grow-[3]" />
    </>
  );

  return (
    <Sheet isOpen onClose={onClose} title={title} footer={footer}>
      <FormTextField
        form={form}
        name="name"
        nextName="region"
        label="Vendor name"
        autoFocus={!vendor}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="region"
        label="Region (optional)"
        hint="Where the vendor works. It does not limit what its people see."
        autoCapitalize="words"
        onSubmitEditing={() => saveVendor()}
      />
      <ErrorNotice message={errors.root?.message} />
    </Sheet>
  );
}
