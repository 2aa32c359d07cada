import { get, useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/common/FieldFrame';
import { FormTextField } from '@/components/common/FormFields';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import type { SizeUnit } from '@/services/visits/visitDraft';

// minWidth fits the label at the default font scale.
const QUANTITY_FIELD = { key: 'qty', label: 'Quantity', inputMode: 'numeric', minWidth: 80 } as const;

const FIELD_ROWS = {
  metric: [
    [
      { key: 'widthCm', label: 'Width (cm)', inputMode: 'numeric', minWidth: 98 },
      { key: 'heightCm', label: 'Height (cm)', inputMode: 'numeric', minWidth: 98 },
      QUANTITY_FIELD,
    ],
  ],
  imperial: [
    [
      { key: 'imperialWidth.feet', label: 'Width (ft)', inputMode: 'decimal', minWidth: 98 },
      { key: 'imperialWidth.inches', label: 'Width (in)', inputMode: 'decimal', minWidth: 98 },
    ],
    [
      { key: 'imperialHeight.feet', label: 'Height (ft)', inputMode: 'decimal', minWidth: 98 },
      { key: 'imperialHeight.inches', label: 'Height (in)', inputMode: 'decimal', minWidth: 98 },
    ],
    [QUANTITY_FIELD],
  ],
} as const;

/** The fields are too narrow for a sentence, so their errors are displayed under their row. */
export function SizeFields({ index, unit }: { index: number; unit: SizeUnit }) {
  const { form } = useVisitForm();
  const { errors } = useFormState({ control: form.control });
  const { fontScale } = useWindowDimensions();
  const names = FIELD_ROWS[unit].flat().map(({ key }) => `elements.${index}.${key}` as const);

  return FIELD_ROWS[unit].map((row) => (
    <View key={row[0].key} className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {row.map(({ key, label, inputMode, minWidth }) => {
          const name = `elements.${index}.${key}` as const;
          return (
            <View key={key} className="grow" style={{ flexBasis: minWidth * fontScale }}>
              <FormTextField
                isErrorTextHidden
                selectTextOnFocus
                form={form}
                name={name}
                nextName={names[names.indexOf(name) + 1]}
                label={label}
                inputMode={inputMode}
              />
            </View>
          );
        })}
      </View>
      {row.map(({ key }) => (
        <FieldError key={key} message={get(errors, `elements.${index}.${key}.message`)} />
      ))}
    </View>
  ));
}
