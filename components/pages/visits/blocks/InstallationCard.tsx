import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormDateField, FormTextField } from '@/components/common/FormFields';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import type { SiteElement } from '@/domain/api/visits';
import { formatElementSummary } from '@/domain/elements';
import { isInstallationComplete } from '@/services/visits/draftValidation';
import { formatCalendarDate, formatShortDate } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { ElementBrief } from './ElementBrief';
import { ElementCard } from './ElementCard';
import { PhotoField } from './PhotoField';

const STATUS_TABS = [
  { value: 'installed', label: 'Installed' },
  { value: 'not_installed', label: 'Not installed' },
] as const;

export function InstallationCard({ index, element }: { index: number; element: SiteElement }) {
  const { form } = useVisitForm();
  const name = `installations.${index}` as const;
  const installation = useWatch({ control: form.control, name });
  const isInstalled = installation.status === 'installed';
  const isComplete = isInstallationComplete(installation);
  const result = isInstalled ? `Installed ${formatShortDate(installation.installDate)}` : 'Not installed';

  return (
    <ElementCard
      index={index}
      title={element.type}
      summary={
        isComplete
          ? joinDetails(result, formatQuantity(installation.photos.length, 'photo'))
          : formatElementSummary(element)
      }
      coverPhoto={installation.photos[0] ?? element.photos[0]}
      isComplete={isComplete}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="title" className="shrink">
          {element.type}
        </Text>
        <Text variant="caption">{formatElementSummary(element)}</Text>
      </View>
      <ElementBrief element={element} />
      <SegmentedTabs
        accessibilityLabel="Result"
        tabs={STATUS_TABS}
        value={installation.status}
        onChange={(status) => form.setValue(`${name}.status`, status)}
      />
      <PhotoField name={`${name}.photos`} label={isInstalled ? 'After photos' : 'Photos of the spot'} />
      {isInstalled ? (
        <FormDateField
          form={form}
          name={`${name}.installDate`}
          label="Install date"
          maxDate={formatCalendarDate(new Date())}
        />
      ) : (
        <FormTextField multiline form={form} name={`${name}.notInstalledReason`} label="Why it was not installed" />
      )}
      <FormTextField multiline form={form} name={`${name}.remarks`} label="Remarks" />
    </ElementCard>
  );
}
