import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { PhotoGrid } from '@/components/common/PhotoGrid';
import { Text } from '@/components/common/Text';
import type { SiteDetail } from '@/domain/api/sites';
import { formatCount } from '@/utils/formatNumber';

import { countPhotos, groupSitePhotos, type PhotoGroup } from './sitePhotos';

export function PhotoGroups({ groups }: { groups: PhotoGroup[] }) {
  return groups.map(({ title, photos }) => (
    <View key={title} className="gap-2">
      <Text variant="caption">{title}</Text>
      <PhotoGrid photos={photos} />
    </View>
  ));
}

export function PhotosCard({ site }: { site: SiteDetail }) {
  const groups = groupSitePhotos(site);
  if (groups.length === 0) {
    return (
      <Card title="Photos">
        <EmptyState isCompact icon="images" title="No photos yet" message="Recce and deployment photos appear here." />
      </Card>
    );
  }
  return (
    <Card title="Photos" accessory={formatCount(countPhotos(groups))}>
      <PhotoGroups groups={groups} />
    </Card>
  );
}
