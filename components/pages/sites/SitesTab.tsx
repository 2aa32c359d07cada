import { View } from 'react-native';

import { useIsWide } from '@/components/common/useIsWide';

import { SelectionBar } from './list/SelectionBar';
import { SiteCardList } from './list/SiteCardList';
import { SiteTable } from './list/SiteTable';
import { type SitesTabProps, useSitesTab } from './list/useSitesTab';

/** Fills its parent, which must be inside a fixed `Screen`. */
export function SitesTab(props: SitesTabProps) {
  const isWide = useIsWide();
  const tab = useSitesTab(props);
  return (
    <View className="flex-1 gap-3">
      {isWide ? <SiteTable {...tab} /> : <SiteCardList {...tab} />}
      {tab.isSelecting && (
        <View className={isWide ? undefined : 'absolute inset-x-0 bottom-4'}>
          <SelectionBar project={tab.project} selection={tab.selection} />
        </View>
      )}
    </View>
  );
}
