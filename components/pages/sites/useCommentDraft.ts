import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAppNavigation } from '@/components/layout/navigation';
import { commentInputSchema } from '@/domain/api/comments';
import type { SiteDetail } from '@/domain/api/sites';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { joinDetails } from '@/utils/formatText';

type CommentValues = { text: string };

const EMPTY_COMMENT: CommentValues = { text: '' };

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** The comment that is being written on `site`. `outboxRef` is a failed comment to correct. */
export function useCommentDraft(site: SiteDetail, outboxRef: string | undefined) {
  const navigation = useAppNavigation();
  const { submit, isSubmitting } = useOutboxWrite('createComment', outboxRef);
  const form = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: useReopenedFormValues<CommentValues>(outboxRef) ?? EMPTY_COMMENT,
  });
  useReopenedRefusal(form, outboxRef);
  const { isDirty, errors } = form.formState;

  const postComment = form.handleSubmit(async (body) => {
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
  });

  return { form, outboxRef, isDirty, isSubmitting, errorMessage: errors.root?.message, postComment };
}
