import { useState } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/common/ChoiceRows';
import { TextField } from '@/components/common/TextField';
import { MAX_STORE_ID_PREFIX_LENGTH } from '@/domain/api/siteImport';

import type { ImportSettingsProps } from './MappingFields';

const DEFAULT_PREFIX = 'SITE-';

export function ImportChoices({ layout, options, isDisabled, onChange }: ImportSettingsProps) {
  const [typedPrefix, setTypedPrefix] = useState(DEFAULT_PREFIX);
  const prefix = typedPrefix.trim() || DEFAULT_PREFIX;
  const isGeneratingIds = options.storeIdPrefix !== undefined;

  function applyPrefix(): void {
    setTypedPrefix(prefix);
    if (prefix !== options.storeIdPrefix) onChange({ storeIdPrefix: prefix });
  }

  if (layout.columnMapping.storeId && !isGeneratingIds) {
    return (
      <CheckboxRow
        label="Update existing sites"
        description="A row whose store ID is already in this project updates that site. Statuses and evidence never change."
        isChecked={options.onDuplicate === 'update'}
        isDisabled={isDisabled}
        onChange={(isChecked) => onChange({ onDuplicate: isChecked ? 'update' : 'flag' })}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
      <View className="w-80 max-w-full">
        <CheckboxRow
          label="Generate store IDs"
          description={`Numbers the rows from ${prefix}0001.`}
          isChecked={isGeneratingIds}
          isDisabled={isDisabled}
          onChange={(isChecked) => onChange({ storeIdPrefix: isChecked ? prefix : undefined, onDuplicate: 'flag' })}
        />
      </View>
      {isGeneratingIds && (
        <TextField
          label="Store ID prefix"
          className="w-48"
          value={typedPrefix}
          maxLength={MAX_STORE_ID_PREFIX_LENGTH}
          isDisabled={isDisabled}
          onChangeText={setTypedPrefix}
          onBlur={applyPrefix}
        />
      )}
    </View>
  );
}
