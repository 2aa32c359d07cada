import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { CURRENCY_OPTIONS } from '@/components/common/currencyOptions';
import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { type OrganisationInput, organisationInputSchema } from '@/domain/api/organisations';
import { isUnrestricted } from '@/domain/grants';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useQueuedWrites, useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { useMember } from '@/services/session/hooks';
import { getChangedFields } from '@/utils/changedFields';

export function OrganisationSettingsScreen({ outboxRef }: { outboxRef?: string }) {
  const member = useMember();
  const { submit } = useOutboxWrite('updateOrganisation', outboxRef);
  const queuedChanges = useQueuedWrites('updateOrganisation').flatMap((item) => (item.error ? [] : item.request.body));
  // Includes queuedChanges, so that reverting a queued change counts as a change.
  const savedValues: OrganisationInput = Object.assign(
    { name: member.orgName, currency: member.orgCurrency },
    ...queuedChanges,
  );
  const reopenedValues = useReopenedFormValues<OrganisationInput>(outboxRef);
  const form = useForm({
    resolver: zodResolver(organisationInputSchema),
    defaultValues: reopenedValues ?? savedValues,
  });
  useReopenedRefusal(form, outboxRef);
  const { isDirty, isSubmitting } = form.formState;
  const isEditable = isUnrestricted(member);

  const saveOrganisation = form.handleSubmit(async (values) => {
    const result = await submit(
      { body: getChangedFields(savedValues, values) },
      {
        title: 'Edit organisation',
        subtitle: values.name,
        targetIds: [member.orgId],
        formRoute: { name: 'OrganisationSettings' },
        formValues: values,
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    form.reset(values);
    showWriteToast(result, 'Organisation saved');
  });

  return (
    <FormScreen
      form={form}
      title="Organisation"
      subtitle={member.orgName}
      submitButton={isEditable && { label: 'Save changes', onPress: saveOrganisation }}
      secondaryButton={
        isEditable && { label: 'Reset', isDisabled: !isDirty || isSubmitting, onPress: () => form.reset() }
      }
    >
      {!isSubmitting && !reopenedValues && <QueuedWritesNotice endpointName="updateOrganisation" />}
      {!isEditable && <Notice message="Only someone with access to every project and site can change these." />}
      <FormTextField
        form={form}
        name="name"
        label="Organisation name"
        hint="Stakeholders see it in the app and in their invitation."
        autoCapitalize="words"
        isDisabled={!isEditable}
      />
      <FormSelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="New projects start with this currency. Existing projects keep their own."
        isDisabled={!isEditable}
      />
    </FormScreen>
  );
}
