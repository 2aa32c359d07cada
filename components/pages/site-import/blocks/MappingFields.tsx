import { View } from 'react-native';

import { SelectField } from '@/components/common/SelectField';
import type { ImportLayout, ImportOptions } from '@/domain/api/siteImport';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField } from '@/domain/importFields';

export type ImportSettingsProps = {
  layout: ImportLayout;
  options: ImportOptions;
  isDisabled: boolean;
  onChange: (changes: ImportOptions) => void;
};

export function MappingFields({ layout, options, isDisabled, onChange }: ImportSettingsProps) {
  const columnOptions = [
    { value: '', label: 'No column' },
    ...layout.headings.map((value) => ({ value, label: value })),
  ];

  function mapField(field: ImportField, heading: string): void {
    const isAxis = field === 'latitude' || field === 'longitude';
    onChange({ columnMapping: { ...options.columnMapping, ...(isAxis && { coordinates: '' }), [field]: heading } });
  }

  return (
    <View className="gap-2 web:grid web:grid-cols-[repeat(auto-fill,minmax(176px,1fr))]">
      {layout.sheetNames.length > 1 && (
        <SelectField
          isDisabled={isDisabled}
          label="Sheet"
          options={layout.sheetNames.map((value) => ({ value, label: value }))}
          value={options.sheetName ?? layout.sheetName}
          onChange={(sheetName) => onChange({ sheetName, headingRowNumber: undefined, columnMapping: undefined })}
        />
      )}
      <SelectField
        isDisabled={isDisabled}
        label="Heading row"
        options={layout.topRows.map(({ rowNumber, text }) => ({
          value: String(rowNumber),
          label: `Row ${rowNumber}`,
          description: text,
        }))}
        value={String(options.headingRowNumber ?? layout.headingRowNumber)}
        onChange={(rowNumber) => onChange({ headingRowNumber: Number(rowNumber), columnMapping: undefined })}
      />
      {IMPORT_FIELDS.map((field) => (
        <SelectField
          isDisabled={isDisabled}
          key={field}
          label={IMPORT_FIELD_LABELS[field]}
          placeholder="No column"
          options={columnOptions}
          value={layout.columnMapping[field]}
          onChange={(heading) => mapField(field, heading)}
        />
      ))}
    </View>
  );
}
