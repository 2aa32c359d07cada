import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import type { CommentDraft } from '@/components/pages/sites/useCommentDraft';
import type { SiteDetail } from '@/domain/api/sites';

export function CommentForm({ site, draft }: { site: SiteDetail; draft: CommentDraft }) {
  const closedReason = getClosedReason(site.project);
  return (
    <>
      <FormTextField
        form={draft.form}
        name="text"
        label="Add a comment"
        placeholder="Visible to everyone who sees this site"
        multiline
        isDisabled={Boolean(closedReason)}
      />
      <ErrorNotice message={draft.errorMessage} />
      <Button
        label="Post comment"
        icon="send"
        size="small"
        variant="secondary"
        isLoading={draft.isSubmitting}
        disabledReason={closedReason}
        onPress={draft.postComment}
        className="self-end"
      />
    </>
  );
}
