import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { NextPageLink } from '@/components/common/NextPageLink';
import { QueryView } from '@/components/common/QueryView';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { CommentDraft } from '@/components/pages/sites/useCommentDraft';
import type { SiteDetail } from '@/domain/api/sites';
import { useComments } from '@/services/api/comments';
import { useQueuedWrites } from '@/services/outbox/hooks';
import { useUser } from '@/services/session/hooks';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

import { CommentForm } from './CommentForm';

function CommentRow({ userName, text, status }: { userName: string; text: string; status: ReactNode }) {
  return (
    <View className="flex-row gap-2.5">
      <Avatar name={userName} size={32} />
      <View className="flex-1 gap-0.5 rounded-card bg-page px-3 py-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{userName}</Text>
          {status}
        </View>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

export function CommentsCard({ site, draft }: { site: SiteDetail; draft: CommentDraft }) {
  const user = useUser();
  const comments = useComments({ id: site.id });
  // Newest first, like the server's. The comment `draft.outboxRef` is in the form instead.
  const queuedComments = useQueuedWrites('createComment')
    .filter(({ clientRef, request }) => request.id === site.id && clientRef !== draft.outboxRef)
    .reverse();
  const totalCount = comments.firstPage?.totalCount;

  return (
    <Card title="Comments" accessory={totalCount ? formatCount(totalCount) : undefined}>
      <CommentForm site={site} draft={draft} />
      {totalCount === 0 && queuedComments.length === 0 && <Text color="muted">No comments yet.</Text>}
      {queuedComments.map(({ clientRef, request }) => (
        <CommentRow
          key={clientRef}
          userName={user.displayName ?? user.email}
          text={request.body.text}
          status={<QueuedBadge targetId={clientRef} />}
        />
      ))}
      <QueryView result={comments} skeleton={<RowsSkeleton count={2} />} isCompact>
        {(items) =>
          items.map(({ id, userName, text, createdAt }) => (
            <CommentRow
              key={id}
              userName={userName}
              text={text}
              status={<Text variant="caption">{formatDateTime(createdAt)}</Text>}
            />
          ))
        }
      </QueryView>
      <NextPageLink label="Show earlier comments" result={comments} />
    </Card>
  );
}
