import { useState } from 'react';
import { View } from 'react-native';

import { AdaptiveList } from '@/components/common/AdaptiveList';
import type { Action } from '@/components/common/Button';
import type { TableColumn } from '@/components/common/DataTable';
import { DeleteRecordSheet } from '@/components/common/DeleteRecordSheet';
import { ListRow } from '@/components/common/ListRow';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { Vendor } from '@/domain/api/vendors';
import { getOwnVendorIds } from '@/domain/grants';
import { LIMITS } from '@/domain/limits';
import { countVendorSites } from '@/domain/scopeCounts';
import { useScopeOptions } from '@/services/api/memberships';
import { useVendors } from '@/services/api/vendors';
import { useMember } from '@/services/session/hooks';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { VendorSheet } from './VendorSheet';

/** `vendorId` opens that vendor's sheet. `outboxRef` fills the sheet from a failed write. */
export type VendorsScreenProps = { vendorId?: string; outboxRef?: string };

function VendorName({ vendor, ...rowProps }: { vendor: Vendor; subtitle?: string; hasChevron?: boolean }) {
  const badge = <QueuedBadge targetId={vendor.id} />;
  return (
    <View className="wide:py-1">
      <ListRow {...rowProps} isFlush icon="vendor" title={vendor.name} trailing={badge} />
    </View>
  );
}

export function VendorsScreen({ vendorId, outboxRef }: VendorsScreenProps) {
  const navigation = useAppNavigation();
  const member = useMember();
  const vendors = useVendors({ query: { limit: LIMITS.pageSize } });
  const siteGroups = useScopeOptions({}).data?.siteGroups;
  const creationSheet = useDisclosure();
  const [vendorToDelete, setVendorToDelete] = useState<Vendor | null>(null);
  const editedVendor = vendors.data?.find((vendor) => vendor.id === vendorId);
  const isCreating = creationSheet.isOpen || (outboxRef !== undefined && vendorId === undefined);
  const addAction: Action | false = getOwnVendorIds(member) === null && {
    label: 'Add vendor',
    icon: 'add',
    onPress: creationSheet.open,
  };

  function closeSheet() {
    creationSheet.close();
    navigation.setParams({ vendorId: undefined, outboxRef: undefined });
  }

  function confirmDeletion(vendor: Vendor) {
    closeSheet();
    setVendorToDelete(vendor);
  }

  function formatSiteCount(vendor: Vendor): string {
    return siteGroups ? formatQuantity(countVendorSites(siteGroups, vendor.id), 'site') : '';
  }

  const columns: TableColumn<Vendor>[] = [
    { title: 'Vendor', flex: 2, renderCell: (vendor) => <VendorName vendor={vendor} /> },
    { title: 'Region', renderCell: (vendor) => vendor.region || '—' },
    { title: 'Sites', renderCell: formatSiteCount },
  ];

  return (
    <Screen isFixed title="Vendors" subtitle={member.orgName} primaryAction={vendors.data?.length !== 0 && addAction}>
      {!isCreating && <QueuedWritesNotice endpointName="createVendor" />}
      <AdaptiveList
        accessibilityLabel="Vendors"
        result={vendors}
        getKey={(vendor) => vendor.id}
        columns={columns}
        renderCardContent={(vendor) => (
          <VendorName hasChevron vendor={vendor} subtitle={joinDetails(vendor.region, formatSiteCount(vendor))} />
        )}
        onItemPress={(vendor) => navigation.setParams({ vendorId: vendor.id })}
        empty={{
          icon: 'vendor',
          title: 'No vendors yet',
          message: 'Add your printers and installers, then invite their people and give them sites.',
          action: addAction,
        }}
      />
      {isCreating && <VendorSheet outboxRef={outboxRef} onClose={closeSheet} />}
      {editedVendor && (
        <VendorSheet
          vendor={editedVendor}
          outboxRef={outboxRef}
          onClose={closeSheet}
          onDelete={() => confirmDeletion(editedVendor)}
        />
      )}
      {vendorToDelete && (
        <DeleteRecordSheet
          endpointName="deleteVendor"
          record={vendorToDelete}
          message="Only a vendor with no sites, people or submissions can be deleted."
          onClose={() => setVendorToDelete(null)}
          onDeleted={() => setVendorToDelete(null)}
        />
      )}
    </Screen>
  );
}
