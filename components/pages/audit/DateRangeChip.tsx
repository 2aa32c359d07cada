import { subDays } from 'date-fns/subDays';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { Sheet } from '@/components/common/Sheet';
import { useDisclosure } from '@/components/common/useDisclosure';
import { formatCalendarDate, formatShortDate } from '@/utils/formatDate';

/** Calendar dates. Both ends are inclusive. */
type DateRange = { from?: string; to?: string };

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

function formatRange({ from, to }: DateRange): string | undefined {
  if (!from) return to && `Until ${formatShortDate(to)}`;
  if (!to) return `From ${formatShortDate(from)}`;
  return from === to ? formatShortDate(from) : `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

export function DateRangeChip({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }) {
  const sheet = useDisclosure();
  const { from, to } = range;
  const rangeText = formatRange(range);

  function applyRange(nextRange: DateRange) {
    sheet.close();
    onChange(nextRange);
  }

  function applyPreset(dayCount: number) {
    const today = new Date();
    applyRange({ from: formatCalendarDate(subDays(today, dayCount - 1)), to: formatCalendarDate(today) });
  }

  const footer = (
    <>
      <Button
        label="Any date"
        variant="secondary"
        onPress={() => applyRange({ from: undefined, to: undefined })}
        className="grow"
      />
      <Button label="Done" onPress={sheet.close} className="grow" />
    </>
  );

  return (
    <>
      <Chip
        label={rangeText ? `Date: ${rangeText}` : 'Date'}
        accessibilityLabel={rangeText ? `Date filter: ${rangeText}` : 'Date filter'}
        isSelected={rangeText !== undefined}
        trailingIcon="chevronDown"
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Date" footer={footer}>
        <View className="flex-row flex-wrap gap-x-2">
          {PRESETS.map(({ label, dayCount }) => (
            <Chip key={label} label={label} onPress={() => applyPreset(dayCount)} />
          ))}
        </View>
        <View className="flex-row gap-3">
          <DateField
            label="From"
            value={from}
            maxDate={to}
            onChange={(date) => onChange({ from: date, to })}
            className="flex-1"
          />
          <DateField
            label="To"
            value={to}
            minDate={from}
            onChange={(date) => onChange({ from, to: date })}
            className="flex-1"
          />
        </View>
      </Sheet>
    </>
  );
}
