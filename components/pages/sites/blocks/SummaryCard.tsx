import { useWindowDimensions, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { SiteStatusBadge } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { AssigneeLabel } from '@/components/pages/sites/AssigneeLabel';
import { ContactButtons } from '@/components/pages/sites/ContactButtons';
import { formatAddress } from '@/components/pages/sites/formatAddress';
import type { SiteDetail } from '@/domain/api/sites';
import { useIsOnline } from '@/services/connection/hooks';
import { formatCoordinates } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

// Estimates for the phone's header, which truncates a long name.
const HEADER_BUTTONS_WIDTH = 110;
const TITLE_CHARACTER_WIDTH = 9;

export function SummaryCard({ site, assignAction }: { site: SiteDetail; assignAction: Action | false }) {
  const isOnline = useIsOnline();
  const isNameTruncated = useWindowDimensions().width < HEADER_BUTTONS_WIDTH + site.name.length * TITLE_CHARACTER_WIDTH;
  const contact = joinDetails(site.contactRole, site.contactPhone);
  return (
    <Card title={isNameTruncated ? site.name : undefined}>
      <View className="flex-row flex-wrap gap-2">
        <SiteStatusBadge site={site} kind="recce" />
        <SiteStatusBadge site={site} kind="deploy" />
        {isOnline && <QueuedBadge targetId={site.id} />}

        {site.recceStatus !== 'approved' && !site.isCancelled && (
          <Text variant="caption" className="w-full">
            Deployment is waiting for an approved {site.project.requiresDesignApproval ? 'recce and design' : 'recce'}.
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text selectable>{formatAddress(site) || 'No address'}</Text>
          <Text selectable variant="caption">
            {joinDetails(site.location ? formatCoordinates(site.location) : 'No coordinates', site.region)}
          </Text>
          {contact ? (
            <Text selectable variant="caption">
              {contact}
            </Text>
          ) : null}
        </View>
        <ContactButtons site={site} />
      </View>
      <Divider />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <AssigneeLabel name={site.assigneeName} />
          <View className="shrink flex-row items-center gap-[9px] pl-[3px]">
            <Icon name="vendor" size={18} color="muted" />
            <Text color="muted" numberOfLines={1} className="shrink">
              {site.vendorName ?? 'No vendor'}
            </Text>
          </View>
        </View>
        {assignAction && <TextLink {...assignAction} isDisabled={Boolean(assignAction.disabledReason)} />}
      </View>
    </Card>
  );
}
