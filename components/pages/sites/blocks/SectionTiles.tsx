import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { LabelledValue } from '@/components/common/LabelledValue';
import { useAppNavigation } from '@/components/layout/navigation';
import type { SiteDetail } from '@/domain/api/sites';
import { canSeeCosts } from '@/domain/cap';
import { useComments } from '@/services/api/comments';
import { useCostList } from '@/services/api/costs';
import { useMember } from '@/services/session/hooks';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';

import { countPhotos, groupSitePhotos } from './sitePhotos';

/** The parts of a site that have their own screen on a phone. */
export const SECTION_TITLES = { photos: 'Photos', costs: 'Costs', comments: 'Comments' };
export type SiteSection = keyof typeof SECTION_TITLES;

function SectionTile({ siteId, section, value = '–' }: { siteId: string; section: SiteSection; value?: string }) {
  const navigation = useAppNavigation();
  return (
    <Card isFlush className="grow basis-24" onPress={() => navigation.push('Site', { siteId, section })}>
      <LabelledValue label={SECTION_TITLES[section]} value={value} className="p-3" />
    </Card>
  );
}

export function SectionTiles({ site }: { site: SiteDetail }) {
  const hasCostsTile = canSeeCosts(useMember());
  const comments = useComments({ id: site.id }).firstPage;
  const costs = useCostList(hasCostsTile ? { id: site.projectId, query: { siteId: site.id } } : null).firstPage;
  return (
    <View className="flex-row flex-wrap gap-3">
      <SectionTile siteId={site.id} section="photos" value={formatCount(countPhotos(groupSitePhotos(site)))} />
      {hasCostsTile && (
        <SectionTile
          siteId={site.id}
          section="costs"
          value={costs && formatMoney(costs.committedAmount, site.project.currency)}
        />
      )}
      <SectionTile siteId={site.id} section="comments" value={comments && formatCount(comments.totalCount)} />
    </View>
  );
}
