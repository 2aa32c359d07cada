import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { NextPageLink } from '@/components/common/NextPageLink';
import { QueryView } from '@/components/common/QueryView';
import { RowsSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { SiteEstimateCard } from '@/components/pages/rates/SiteEstimateCard';
import type { CostItem } from '@/domain/api/costs';
import type { SiteDetail } from '@/domain/api/sites';
import { canSeeCosts } from '@/domain/cap';
import { canSeeBudget } from '@/domain/rights';
import { useCostList } from '@/services/api/costs';
import { useMember } from '@/services/session/hooks';
import { formatMoney } from '@/utils/formatMoney';

import { CostRow } from './blocks/CostRow';
import { CostSheet } from './blocks/CostSheet';

function CostListCard({ site }: { site: SiteDetail }) {
  const result = useCostList({ id: site.projectId, query: { siteId: site.id } });
  const [openCost, setOpenCost] = useState<CostItem>();
  const { firstPage } = result;
  const spent = firstPage?.totalCount
    ? `${formatMoney(firstPage.committedAmount, site.project.currency)} spent`
    : undefined;

  return (
    <Card isFlush title="Costs" accessory={spent}>
      <QueryView isCompact result={result} skeleton={<RowsSkeleton count={1} />}>
        {(costs) =>
          costs.map((cost) => (
            <View key={cost.id} className="border-t border-divider">
              <CostRow cost={cost} onPress={() => setOpenCost(cost)} />
            </View>
          ))
        }
      </QueryView>
      {result.data?.length === 0 && (
        <Text color="muted" className="px-4 pb-4">
          No costs have been added to this site.
        </Text>
      )}
      <NextPageLink label="Show earlier costs" result={result} className="mx-4 mb-1 mt-0" />
      {openCost && (
        <CostSheet
          cost={openCost}
          closedReason={getClosedReason(site.project)}
          onClose={() => setOpenCost(undefined)}
        />
      )}
    </Card>
  );
}

/** The site's costs and its estimate. Renders nothing for a member who sees neither. */
export function SiteCostsCard({ site }: { site: SiteDetail }) {
  const member = useMember();
  return (
    <>
      {canSeeCosts(member) && <CostListCard site={site} />}
      {canSeeBudget(member) && site.recceStatus === 'approved' && <SiteEstimateCard site={site} />}
    </>
  );
}
