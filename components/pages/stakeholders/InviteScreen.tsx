import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '@/components/common/FormFields';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { inviteBatchInputSchema } from '@/domain/api/memberships';
import { emailListSchema, splitEmailList } from '@/domain/emailList';
import { formatNameList } from '@/domain/scopeDescriptions';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { formatQuantity } from '@/utils/formatNumber';

import { accessFormSchema, describeVisibleSites, EMPTY_ACCESS_VALUES, toAccessInput } from './accessForm';
import { AccessFields } from './blocks/AccessFields';
import { type AccessOptions, useAccessOptions } from './useAccessOptions';

const TITLE = 'Invite people';
const MAX_LISTED_EMAIL_COUNT = 2;

const inviteFormSchema = accessFormSchema.safeExtend({
  emails: emailListSchema,
  displayName: inviteBatchInputSchema.shape.displayName,
});
type InviteFormValues = z.infer<typeof inviteFormSchema>;

const EMPTY_INVITE_VALUES: InviteFormValues = { emails: '', displayName: '', ...EMPTY_ACCESS_VALUES };

function describeSentInvites(emails: string[], skippedEmails: string[]): string {
  const summary = `${formatQuantity(emails.length - skippedEmails.length, 'invitation')} sent`;
  if (skippedEmails.length === 0) return summary;
  return `${summary}. Already invited: ${formatNameList(skippedEmails, MAX_LISTED_EMAIL_COUNT)}`;
}

function InviteForm({ options, outboxRef }: { options: AccessOptions; outboxRef?: string }) {
  const navigation = useAppNavigation();
  const { submit } = useOutboxWrite('createInviteBatch', outboxRef);
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: useReopenedFormValues<InviteFormValues>(outboxRef) ?? EMPTY_INVITE_VALUES,
  });
  useReopenedRefusal(form, outboxRef);
  const emailCount = splitEmailList(useWatch({ control: form.control, name: 'emails' })).length;
  const note = useWatch({ control: form.control, compute: (values) => describeVisibleSites(values, options) });

  const sendInvites = form.handleSubmit(async (values) => {
    const emails = splitEmailList(values.emails);
    const result = await submit(
      { body: { ...toAccessInput(values), emails, displayName: values.displayName } },
      {
        title: 'Invitation',
        subtitle: formatNameList(emails, MAX_LISTED_EMAIL_COUNT),
        formRoute: { name: 'Invite' },
        formValues: values,
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);

    navigation.popTo('Stakeholders');
    showWriteToast(result, describeSentInvites(emails, result.status === 'sent' ? result.response.skippedEmails : []));
  });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      note={note}
      submitButton={{
        label: emailCount > 1 ? `Send ${emailCount} invitations` : 'Send invitation',
        onPress: sendInvites,
      }}
    >
      <FormTextField
        form={form}
        name="emails"
        label="E-mail addresses"
        hint="Type one address, or paste a list. Everyone on it gets the same access."
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {emailCount <= 1 && (
        <FormTextField
          form={form}
          name="displayName"
          label="Name (optional)"
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      <FormProvider {...form}>
        <AccessFields options={options} />
      </FormProvider>
    </FormScreen>
  );
}

export function InviteScreen({ outboxRef }: { outboxRef?: string }) {
  const options = useAccessOptions();
  if (!options.data) return <LoadingScreen isForm title={TITLE} result={options} />;
  return <InviteForm options={options.data} outboxRef={outboxRef} />;
}
