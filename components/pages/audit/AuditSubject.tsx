import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useAppNavigation } from '@/components/layout/navigation';
import type { AuditEntry } from '@/domain/api/audit';
import { AUDIT_ACTION_LABELS } from '@/domain/auditActions';

function getSubjectName({ action, stakeholderName, projectName }: AuditEntry): string | null {
  return action.startsWith('membership.') ? (stakeholderName ?? 'Deleted user') : projectName;
}

/** The action of `entry`, over the site, project or person that it concerns. */
export function AuditSubject({ entry }: { entry: AuditEntry }) {
  const navigation = useAppNavigation();
  const { siteId, storeId } = entry;
  const subjectName = getSubjectName(entry);

  return (
    <View>
      <Text variant="label">{AUDIT_ACTION_LABELS[entry.action]}</Text>
      {subjectName !== null && (
        <View className="flex-row items-center gap-2">
          {siteId !== null && storeId !== null && (
            <TextLink
              label={storeId}
              accessibilityLabel={`Open site ${storeId}`}
              onPress={() => navigation.navigate('Site', { siteId })}
              className="max-w-[60%]"
            />
          )}
          <Text color="muted" numberOfLines={1} className="flex-1">
            {subjectName}
          </Text>
        </View>
      )}
    </View>
  );
}
