import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { ActionList } from '@/components/common/ActionSheet';
import { Notice } from '@/components/common/Notice';
import { showWriteToast } from '@/components/common/toasts';
import { useDisclosure } from '@/components/common/useDisclosure';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import type { MembershipDetail } from '@/domain/api/memberships';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { useMember } from '@/services/session/hooks';
import { getChangedFields } from '@/utils/changedFields';

import {
  accessFormSchema,
  type AccessFormValues,
  describeVisibleSites,
  toAccessFormValues,
  toAccessInput,
} from './accessForm';
import { AccessFields } from './blocks/AccessFields';
import { ActivationSheet } from './blocks/ActivationSheet';
import { StakeholderSummary } from './blocks/StakeholderSummary';
import { getStakeholderName } from './membershipText';
import type { AccessOptions } from './useAccessOptions';

type StakeholderFormProps = { membership: MembershipDetail; options: AccessOptions; outboxRef?: string };

export function StakeholderForm({ membership, options, outboxRef }: StakeholderFormProps) {
  const navigation = useAppNavigation();
  const isOwn = useMember().id === membership.id;
  const update = useOutboxWrite('updateMembership', outboxRef);
  const resend = useOutboxWrite('resendInvite');
  const activationSheet = useDisclosure();
  const savedValues = toAccessFormValues(membership);
  const form = useForm({
    resolver: zodResolver(accessFormSchema),
    values: useReopenedFormValues<AccessFormValues>(outboxRef) ?? savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  useReopenedRefusal(form, outboxRef);
  const note = useWatch({ control: form.control, compute: (values) => describeVisibleSites(values, options) });
  const name = getStakeholderName(membership);
  const writeDetails = { subtitle: name, targetIds: [membership.id] };

  const saveAccess = form.handleSubmit(async (values) => {
    const formRoute = { name: 'Stakeholder', params: { membershipId: membership.id } };
    const result = await update.submit(
      { id: membership.id, body: getChangedFields(toAccessInput(savedValues), toAccessInput(values)) },
      { ...writeDetails, title: 'Change access', formRoute, formValues: values },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    navigation.popTo('Stakeholders', undefined, { merge: true });
    showWriteToast(result, 'Access saved');
  });

  async function resendInvite() {
    const result = await resend.submit(
      { id: membership.id, body: {} },
      { ...writeDetails, title: 'Resend invitation' },
    );
    showWriteToast(result, `Invitation sent to ${membership.email}`);
  }

  const actions: ActionList = [
    membership.status === 'invited' && { label: 'Resend invitation', icon: 'mail', onPress: resendInvite },
    membership.active && {
      label: 'Deactivate',
      icon: 'personDelete',
      isDestructive: true,
      onPress: activationSheet.open,
    },
  ];

  return (
    <FormScreen
      form={form}
      title={name}
      actions={actions}
      note={note}
      submitButton={{ label: 'Save access', onPress: saveAccess }}
    >
      <StakeholderSummary membership={membership} />
      {!membership.active && (
        <Notice
          tone="amber"
          message="This person cannot open the organisation until you reactivate them."
          action={{ label: 'Reactivate', onPress: activationSheet.open }}
        />
      )}
      {isOwn && <Notice message="This is your own access. If you reduce it, you cannot restore it yourself." />}
      <FormProvider {...form}>
        <AccessFields options={options} />
      </FormProvider>
      {activationSheet.isOpen && <ActivationSheet membership={membership} onClose={activationSheet.close} />}
    </FormScreen>
  );
}
