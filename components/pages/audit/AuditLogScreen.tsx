import { View } from 'react-native';

import { AdaptiveList } from '@/components/common/AdaptiveList';
import { Avatar } from '@/components/common/Avatar';
import type { TableColumn } from '@/components/common/DataTable';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { AuditEntry } from '@/domain/api/audit';
import { useAuditEntries } from '@/services/api/audit';
import { useMember } from '@/services/session/hooks';
import { formatDateTime } from '@/utils/formatDate';

import { AuditDetails } from './AuditDetails';
import { type AuditLogParams, auditLogParamsSchema, toAuditFilter } from './auditFilter';
import { AuditFilters } from './AuditFilters';
import { AuditSubject } from './AuditSubject';

function Author({ name }: { name: string }) {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Avatar name={name} />
      <Text numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}

const COLUMNS: TableColumn<AuditEntry>[] = [
  { title: 'When', width: 132, renderCell: (entry) => <Text color="muted">{formatDateTime(entry.at)}</Text> },
  { title: 'Who', renderCell: (entry) => <Author name={entry.userName} /> },
  {
    title: 'What',
    flex: 1.6,
    renderCell: (entry) => (
      <View className="py-1.5">
        <AuditSubject entry={entry} />
      </View>
    ),
  },
  {
    title: 'Details',
    flex: 2.4,
    renderCell: (entry) => (
      <View className="py-1.5">
        <AuditDetails entry={entry} />
      </View>
    ),
  },
];

function AuditCardContent({ entry }: { entry: AuditEntry }) {
  return (
    <>
      <AuditSubject entry={entry} />
      <AuditDetails entry={entry} />
      <View className="grow flex-row items-end justify-between gap-3">
        <Author name={entry.userName} />
        <Text variant="caption" className="pb-1">
          {formatDateTime(entry.at)}
        </Text>
      </View>
    </>
  );
}

export function AuditLogScreen(params: AuditLogParams) {
  const navigation = useAppNavigation();
  const { orgName } = useMember();
  const filter = auditLogParamsSchema.safeParse(params).data ?? {};
  const entries = useAuditEntries({ query: toAuditFilter(filter) }, { keepsPreviousData: true });
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <Screen isFixed title="Audit log" subtitle={orgName}>
      <AdaptiveList
        accessibilityLabel="Audit log"
        result={entries}
        getKey={(entry) => entry.id}
        toolbar={
          <AuditFilters filter={filter} onChange={(changes) => navigation.replaceParams({ ...filter, ...changes })} />
        }
        columns={COLUMNS}
        renderCardContent={(entry) => <AuditCardContent entry={entry} />}
        onClearFilters={isFiltered ? () => navigation.replaceParams({}) : undefined}
        empty={{
          icon: 'history',
          title: 'Nothing recorded yet',
          message: 'Changes to your projects, sites and stakeholders appear here.',
        }}
      />
    </Screen>
  );
}
