import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import type { OutboxUpload } from '@/services/outbox/item';
import { formatQuantity } from '@/utils/formatNumber';

export function UploadProgress({ uploads }: { uploads: OutboxUpload[] }) {
  const uploadedCount = uploads.filter((upload) => upload.isUploaded).length;
  const noun = uploads.every((upload) => upload.endpointName === 'uploadPhoto') ? 'photo' : 'file';
  const label = `${uploadedCount} of ${formatQuantity(uploads.length, noun)} sent`;
  return (
    <View className="gap-2.5">
      <ProgressBar progress={uploadedCount / uploads.length} accessibilityLabel={label} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
