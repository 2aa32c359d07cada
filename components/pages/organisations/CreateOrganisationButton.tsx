import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/common/Button';
import { CURRENCY_OPTIONS } from '@/components/common/currencyOptions';
import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toasts';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useSessionExit } from '@/components/layout/useSessionExit';
import { organisationInputSchema } from '@/domain/api/organisations';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useOnlineWrite } from '@/services/api/useOnlineWrite';
import { useSession, useSessionActions, useUser } from '@/services/session/hooks';

function CreateOrganisationSheet({ onClose }: { onClose: () => void }) {
  const { memberships } = useSession();
  const { refreshSession } = useSessionActions();
  const { switchOrganisation } = useSessionExit();
  const { submit } = useOnlineWrite('createOrganisation');
  const form = useForm({
    resolver: zodResolver(organisationInputSchema),
    defaultValues: { name: '', currency: 'INR' },
  });
  const { errors, isSubmitting } = form.formState;

  const createOrganisation = form.handleSubmit(async (body) => {
    const result = await submit({ body });
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    // The organisation exists even if this refresh fails. It then appears with the next periodic refresh.
    await Promise.allSettled([refreshSession()]);
    onClose();
    // The session selects a first organisation by itself.
    if (memberships.length > 0) switchOrganisation(result.response.id);
    showToast('Organisation created');
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="New organisation"
      subtitle="You will be its administrator."
      footer={<Button label="Create" isLoading={isSubmitting} onPress={createOrganisation} className="grow" />}
    >
      <FormTextField
        form={form}
        name="name"
        label="Organisation name"
        autoFocus
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormSelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="New projects start with this currency."
      />
      <ErrorNotice message={errors.root?.message} />
    </Sheet>
  );
}

/** Renders nothing for a user who may not create an organisation. */
export function CreateOrganisationButton(props: Pick<ButtonProps, 'variant' | 'size'>) {
  const { canCreateOrganisation } = useUser();
  const sheet = useDisclosure();
  if (!canCreateOrganisation) return null;
  return (
    <>
      <Button {...props} label="Create organisation" icon="add" onPress={sheet.open} />
      {sheet.isOpen && <CreateOrganisationSheet onClose={sheet.close} />}
    </>
  );
}
