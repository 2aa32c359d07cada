import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import {
  formatArea,
  formatConvertedSize,
  formatElementSummary,
  getElementArea,
  USUAL_ELEMENT_TYPES,
} from '@/domain/elements';
import { useUser } from '@/services/session/hooks';
import { isElementComplete, parseMeasurements } from '@/services/visits/draftValidation';
import { toSizeFields } from '@/services/visits/initialDraft';
import { savePreferredUnit } from '@/services/visits/preferredUnit';
import type { SizeUnit } from '@/services/visits/visitDraft';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { ElementCard } from './ElementCard';
import { PhotoField } from './PhotoField';
import { SizeFields } from './SizeFields';

const UNIT_TABS = [
  { value: 'metric', label: 'cm' },
  { value: 'imperial', label: 'ft · in' },
] as const;

function createTypedOption(text: string) {
  return { value: text, label: `Use “${text}”` };
}

/** An action is hidden when its handler is omitted. */
type RecceElementCardProps = { index: number; onDuplicate?: () => void; onRemove?: () => void };

export function RecceElementCard({ index, onDuplicate, onRemove }: RecceElementCardProps) {
  const { site, form, capture } = useVisitForm();
  const user = useUser();
  const name = `elements.${index}` as const;
  const element = useWatch({ control: form.control, name });
  const measurements = parseMeasurements(element);
  const types = site.project.elementTypes.length > 0 ? site.project.elementTypes : USUAL_ELEMENT_TYPES;
  const heading = `Element ${index + 1}`;

  function changeUnit(unit: SizeUnit) {
    savePreferredUnit(user.id, unit);
    // A size that already agrees is left as typed, so that switching there and back keeps 10 ft exact.
    const typedBefore = parseMeasurements({ ...element, unit });
    const isSameSize =
      typedBefore?.widthCm === measurements?.widthCm && typedBefore?.heightCm === measurements?.heightCm;
    form.setValue(name, { ...element, ...(measurements && !isSameSize && toSizeFields(measurements)), unit });
  }

  return (
    <ElementCard
      index={index}
      title={element.type || heading}
      summary={joinDetails(
        measurements && formatElementSummary(measurements),
        formatQuantity(element.photos.length, 'photo'),
      )}
      coverPhoto={element.photos[0]}
      isComplete={isElementComplete(element)}
    >
      <View className="-mt-1 flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="title">
          {heading}
        </Text>
        <SegmentedTabs
          isContentWidth
          accessibilityLabel="Unit"
          tabs={UNIT_TABS}
          value={element.unit}
          onChange={changeUnit}
        />
      </View>
      <FormSelectField
        form={form}
        name={`${name}.type`}
        label="Type"
        options={types.map((type) => ({ value: type, label: type }))}
        createTypedOption={createTypedOption}
      />
      <SizeFields index={index} unit={element.unit} />
      <PhotoField
        name={`${name}.photos`}
        label="Photos"
        accessory={
          measurements
            ? joinDetails(formatConvertedSize(measurements), formatArea(getElementArea(measurements)))
            : undefined
        }
      />
      <FormTextField
        multiline
        form={form}
        name={`${name}.notes`}
        label="Notes"
        placeholder="Power point, access, surface…"
      />
      <View className="flex-row justify-between gap-3 pt-1">
        {onDuplicate && <TextLink icon="copy" label="Duplicate" onPress={onDuplicate} />}
        {onRemove && (
          <TextLink icon="delete" color="danger" label="Remove" isDisabled={capture.isBusy} onPress={onRemove} />
        )}
      </View>
    </ElementCard>
  );
}
