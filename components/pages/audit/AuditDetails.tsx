import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { AuditEntry } from '@/domain/api/audit';
import { formatAuditDetails } from '@/utils/formatAudit';

/** One line for each value of `entry`. Renders nothing for an entry without values. */
export function AuditDetails({ entry }: { entry: AuditEntry }) {
  const details = formatAuditDetails(entry);
  if (details.length === 0) return null;

  return (
    <View className="gap-0.5">
      {details.map(({ field, label, oldText, text }) => (
        <Text key={field} color="muted">
          {oldText === null ? `${label}: ` : `${label}: ${oldText} → `}
          <Text>{text}</Text>
        </Text>
      ))}
    </View>
  );
}
