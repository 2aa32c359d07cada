import { View } from 'react-native';

import { joinClassNames } from '@/components/common/classNames';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { downloadTemplate } from '@/components/pages/site-import/workbooks';
import { LIMITS } from '@/domain/limits';
import { formatFileSize, formatQuantity } from '@/utils/formatNumber';

export function DropZone({ isDragging, onPickFile }: { isDragging: boolean; onPickFile: () => void }) {
  return (
    <View
      className={joinClassNames(
        'rounded-card border-2 border-dashed py-6',
        isDragging ? 'border-accent bg-tint' : 'border-input bg-card',
      )}
    >
      <EmptyState
        icon="upload"
        title="Drop a store list here"
        message="Use the client’s CSV file or Excel workbook as it is. You check a preview before anything is saved."
        action={{ label: 'Choose a file', onPress: onPickFile }}
      >
        <View className="items-center gap-4 pt-4">
          <TextLink icon="download" label="Download a template" onPress={downloadTemplate} />
          <Text variant="caption">
            Up to {formatQuantity(LIMITS.importRowCount, 'row')} and {formatFileSize(LIMITS.importBytes)}
          </Text>
        </View>
      </EmptyState>
    </View>
  );
}
