import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { DiscardGuard } from '@/components/layout/DiscardGuard';
import { useAppNavigation } from '@/components/layout/navigation';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { commentInputSchema } from '@/domain/api/comments';
import type { SiteDetail } from '@/domain/api/sites';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { joinDetails } from '@/utils/formatText';

type CommentValues = { text: string };

const EMPTY_COMMENT: CommentValues = { text: '' };

export function CommentForm({ site, outboxRef }: { site: SiteDetail; outboxRef?: string }) {
  const navigation = useAppNavigation();
  const { submit, isSubmitting } = useOutboxWrite('createComment', outboxRef);
  const form = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: useReopenedFormValues<CommentValues>(outboxRef) ?? EMPTY_COMMENT,
  });
  useReopenedRefusal(form, outboxRef);
  const closedReason = getClosedReason(site.project);

  async function postComment(body: CommentValues) {
    const result = await submit(
      { id: site.id, body },
      {
        title: joinDetails('Comment', site.storeId),
        subtitle: site.name,
        siteId: site.id,
        formRoute: { name: 'Site', params: { siteId: site.id, section: 'comments' } },
        formValues: body,
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    form.reset(EMPTY_COMMENT);
    // Otherwise the next comment would replace this one if it failed again.
    if (outboxRef) navigation.setParams({ outboxRef: undefined });
  }

  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label="Add a comment"
        placeholder="Visible to everyone who sees this site"
        multiline
        isDisabled={Boolean(closedReason)}
      />
      <ErrorNotice message={form.formState.errors.root?.message} />
      <Button
        label="Post comment"
        icon="send"
        size="small"
        variant="secondary"
        isLoading={isSubmitting}
        disabledReason={closedReason}
        onPress={form.handleSubmit(postComment)}
        className="self-end"
      />
      <DiscardGuard isActive={form.formState.isDirty && !isSubmitting} />
    </>
  );
}
