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

import { SelectionBar } from './SelectionBar';
import { SiteCard } from './SiteCard';
import { SiteFilterChips } from './SiteFilterChips';
import { SiteSearchField } from './SiteSearchField';
import { useSitesTab, type SitesTabProps } from './useSitesTab';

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

export function SiteCardList(props: SitesTabProps) {
  const { project, filter } = props;
  const { source, selection, canSelect, countLabel, addAction, clearAction, changeFilter, openSite, openScanner } =
    useSitesTab(props);
  const device = useDevice();
  const isSelecting = selection.selectedCount > 0;
  useAndroidBack(isSelecting ? selection.clearSelection : null);

  function startSelecting(site: Site) {
    device.playHaptic('selection');
    selection.toggleSite(site);
  }

  return (
    <View className="flex-1 gap-3">
      <SiteSearchField filter={filter} onChange={changeFilter} />
      <ChipRow>
        <SiteFilterChips projectId={project.id} filter={filter} onChange={changeFilter} />
      </ChipRow>
      <View className="min-h-5 flex-row items-center justify-between">
        <View className="flex-row items-center gap-3">
          <Text color="muted">{countLabel}</Text>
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
            onPress={() => (isSelecting ? selection.toggleSite(site) : openSite(site))}
            onLongPress={canSelect ? () => startSelecting(site) : undefined}
          />
        )}
      />
      {isSelecting ? (
        <View className="absolute inset-x-0 bottom-4">
          <SelectionBar project={project} selection={selection} />
        </View>
      ) : (
        <View className="absolute bottom-4 right-0">
          <FloatingButton label="Scan store ID" icon="scan" onPress={openScanner} />
        </View>
      )}
    </View>
  );
}
