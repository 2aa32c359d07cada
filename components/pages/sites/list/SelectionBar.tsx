import { useState } from 'react';
import { View } from 'react-native';

import { compactActions, OverflowMenu } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useIsWide } from '@/components/common/useIsWide';
import { AssignSheet } from '@/components/pages/sites/AssignSheet';
import { CancellationSheet } from '@/components/pages/sites/CancellationSheet';
import { shadows } from '@/constants/theme';
import type { Project } from '@/domain/api/projects';
import { useHasRight } from '@/services/session/hooks';
import { formatCount, formatQuantity } from '@/utils/formatNumber';

import type { SiteListSelection } from './useSiteSelection';

const BAR_STYLE = { boxShadow: shadows.floating };

export function SelectionBar({ project, selection }: { project: Project; selection: SiteListSelection }) {
  const { selectedSites, selectedCount, totalCount, clearSelection } = selection;
  const isWide = useIsWide();
  const canAssign = useHasRight('site.assign');
  const canCancel = useHasRight('site.create');
  const [openSheet, setOpenSheet] = useState<'assign' | 'cancel' | 'restore' | null>(null);

  const cancellationActions = compactActions([
    canCancel &&
      selectedSites.some((site) => !site.isCancelled) && {
        label: 'Cancel sites',
        icon: 'prohibited',
        isDestructive: true,
        onPress: () => setOpenSheet('cancel'),
      },
    canCancel &&
      selectedSites.some((site) => site.isCancelled) && {
        label: 'Restore sites',
        icon: 'undo',
        onPress: () => setOpenSheet('restore'),
      },
  ]);
  const sheetProps = {
    batch: {
      projectId: project.id,
      selection: selection.request,
      label: formatQuantity(selectedCount, 'site'),
      description: project.name,
    },
    onClose: () => setOpenSheet(null),
    onDone: clearSelection,
  };

  return (
    <View
      className="flex-row items-center gap-1 rounded-card border border-primary bg-card p-2 wide:gap-2"
      style={BAR_STYLE}
    >
      <IconButton icon="close" iconSize={20} label="Clear selection" onPress={clearSelection} />
      <View className="shrink grow items-start wide:mr-6 wide:flex-row wide:items-center wide:gap-3">
        <Text variant="label" aria-live="polite">
          {formatCount(selectedCount)} selected
        </Text>
        {selectedCount < totalCount && (
          <TextLink label={`Select all ${formatCount(totalCount)}`} onPress={selection.selectAllMatching} />
        )}
      </View>
      {isWide ? (
        cancellationActions.map((action) => (
          <Button key={action.label} {...action} variant={action.isDestructive ? 'danger' : 'secondary'} />
        ))
      ) : (
        <OverflowMenu
          title={sheetProps.batch.label}
          actions={cancellationActions}
          accessibilityLabel="More actions for the selection"
        />
      )}
      {canAssign && <Button label="Assign" icon="person" size="small" onPress={() => setOpenSheet('assign')} />}

      {openSheet === 'assign' && <AssignSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancellationSheet {...sheetProps} endpointName="cancelSites" />}
      {openSheet === 'restore' && <CancellationSheet {...sheetProps} endpointName="restoreSites" />}
    </View>
  );
}
