import { Screen } from '@/components/layout/Screen';

export function AuditLogPage() {
  return <Screen title="Audit log" />;
}
