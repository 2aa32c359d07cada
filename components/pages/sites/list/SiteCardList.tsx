import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { ChipRow } from '@/components/common/Chip';
import { FloatingButton } from '@/components/common/FloatingButton';
import { ItemList } from '@/components/common/ItemList';
import { QueuedWritesNotice } from '@/components/common/QueuedWritesNotice';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Site } from '@/domain/api/sites';
import { useDevice } from '@/services/device/context';

import { SiteCard } from './SiteCard';
import { SiteFilterChips } from './SiteFilterChips';
import { SiteSearchField } from './SiteSearchField';
import type { SitesTabState } from './useSitesTab';

/** While `onBack` is set, Android Back calls it instead of leaving the screen. */
function useAndroidBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function SiteCardList(tab: SitesTabState) {
  const { project, filter, source, selection, isSelecting, addAction, clearAction, changeFilter } = tab;
  const device = useDevice();
  useAndroidBack(isSelecting ? selection.clearSelection : null);

  function startSelecting(site: Site) {
    device.playHaptic('selection');
    selection.toggleSite(site);
  }

  return (
    <>
      <SiteSearchField filter={filter} onChange={changeFilter} />
      <ChipRow>
        <SiteFilterChips projectId={project.id} filter={filter} onChange={changeFilter} />
      </ChipRow>
      <View className="min-h-5 flex-row items-center justify-between">
        <View className="flex-row items-center gap-3">
          <Text color="muted">{tab.countLabel}</Text>
          {clearAction && <TextLink {...clearAction} />}
        </View>
        {addAction &&
          (addAction.disabledReason ? (
            <Text color="muted">{addAction.disabledReason}</Text>
          ) : (
            <TextLink {...addAction} />
          ))}
      </View>
      <QueuedWritesNotice endpointName="createSite" />
      <ItemList
        {...source}
        renderItem={(site) => (
          <SiteCard
            site={site}
            isSelecting={isSelecting}
            isSelected={selection.isSelected(site)}
            onPress={() => (isSelecting ? selection.toggleSite(site) : tab.openSite(site))}
            onLongPress={tab.canSelect ? () => startSelecting(site) : undefined}
          />
        )}
      />
      {!isSelecting && (
        <View className="absolute bottom-4 right-0">
          <FloatingButton label="Scan store ID" icon="scan" onPress={tab.openScanner} />
        </View>
      )}
    </>
  );
}
