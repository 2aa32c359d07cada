import { View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { ImportState } from '@/components/pages/site-import/useSiteImport';
import { formatQuantity } from '@/utils/formatNumber';

type FileSummaryProps = { state: ImportState; uploadProgress: number; onPickFile: () => void };

function describeFile({ activity, preview }: ImportState, uploadProgress: number): string {
  if (activity && uploadProgress < 1) return `Uploading · ${Math.round(uploadProgress * 100)}%`;
  if (activity) return activity === 'importing' ? 'Saving the sites…' : 'Checking the rows…';
  if (!preview) return 'Not read';
  return `${formatQuantity(preview.layout.rowCount, 'row')} · headings in row ${preview.layout.headingRowNumber}`;
}

export function FileSummary({ state, uploadProgress, onPickFile }: FileSummaryProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <IconTile icon="table" />
      <View className="min-w-44 flex-1">
        <Text variant="title" numberOfLines={1}>
          {state.file.name}
        </Text>
        <Text variant="caption" aria-live="polite">
          {describeFile(state, uploadProgress)}
        </Text>
      </View>
      {state.activity && uploadProgress < 1 && (
        <View className="w-44">
          <ProgressBar progress={uploadProgress} accessibilityLabel="Upload progress" />
        </View>
      )}
      {state.activity && uploadProgress >= 1 && <Spinner />}
      <TextLink label="Choose another file" onPress={onPickFile} isDisabled={state.activity === 'importing'} />
    </View>
  );
}
