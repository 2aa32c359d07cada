import type { PageProps } from '@/components/layout/navigation';
import type { AuditLogParams } from '@/components/pages/audit/auditFilter';
import { AuditLogScreen } from '@/components/pages/audit/AuditLogScreen';

export function AuditLogPage({ route }: PageProps<AuditLogParams | undefined>) {
  return <AuditLogScreen {...route.params} />;
}
