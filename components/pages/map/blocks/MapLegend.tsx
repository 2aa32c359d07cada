import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/common/Chip';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import { MAP_STATUSES } from '@/components/pages/map/siteGroups';
import { type DeployStatus, STATUS_LABELS } from '@/domain/statuses';

type MapLegendProps = { selectedStatuses: DeployStatus[]; onChange: (statuses: DeployStatus[]) => void };

/** Names the pins' colours and filters by them. With no status selected, the map shows every site. */
export function MapLegend({ selectedStatuses, onChange }: MapLegendProps) {
  function toggleStatus(toggledStatus: DeployStatus) {
    const otherStatuses = selectedStatuses.filter((status) => status !== toggledStatus);
    onChange(selectedStatuses.includes(toggledStatus) ? otherStatuses : [...otherStatuses, toggledStatus]);
  }

  return (
    <View
      role="group"
      aria-label="Deployment status"
      className="absolute inset-x-0 top-1 z-20 px-4 py-2 wide:right-auto wide:py-1"
    >
      <ChipRow>
        {MAP_STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={STATUS_LABELS[status]}
            dotTone={STATUS_TONES[status]}
            isSelected={selectedStatuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
