import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { PhotoGrid } from '@/components/common/PhotoGrid';
import { Text } from '@/components/common/Text';
import { DesignPreview } from '@/components/pages/designs/DesignPreview';
import type { EarlierRejection } from '@/domain/api/approvals';
import type { Point } from '@/domain/geo';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { buildEvidenceSections } from './evidenceSections';

type EarlierRejectionProps = { rejection: EarlierRejection; siteLocation: Point | null };

function RejectedEvidence({ rejection, siteLocation }: EarlierRejectionProps) {
  if (rejection.design) return <DesignPreview design={rejection.design} title="Rejected design" />;

  const sections = buildEvidenceSections(rejection, { siteLocation, reusedPhotos: [] });
  const photos = sections
    .flatMap((section) => section.photos)
    .filter((photo) => photo.label !== 'Before')
    .map((photo) => ({ ...photo, title: joinDetails('Rejected', photo.title) }));

  return (
    <>
      <Text variant="caption">What was rejected</Text>
      <PhotoGrid photos={photos} />
      {!rejection.deployment && (
        <Text variant="caption">{sections.map(({ title, summary }) => joinDetails(title, summary)).join('\n')}</Text>
      )}
    </>
  );
}

/** The comment that sent the previous submission back, with what that submission showed. */
export function EarlierRejectionBlock(props: EarlierRejectionProps) {
  const { decidedByName, decidedAt, comment } = props.rejection;
  return (
    <View className="gap-3 rounded-card border border-danger/30 bg-card p-4 wide:flex-row wide:gap-4">
      <View className="gap-2 wide:flex-1">
        <Text role="heading" aria-level={3} variant="label" tone="red">
          Resubmitted after a rejection
        </Text>
        <Text>“{comment}”</Text>
        <View className="flex-row items-center gap-2">
          <Avatar name={decidedByName} />
          <Text variant="caption" className="shrink">
            {joinDetails(decidedByName, formatDateTime(decidedAt))}
          </Text>
        </View>
      </View>
      <View className="gap-2 wide:flex-1">
        <RejectedEvidence {...props} />
      </View>
    </View>
  );
}
