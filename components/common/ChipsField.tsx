import { View } from 'react-native';

import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export type ChipsFieldProps<Value extends string> = FieldFrameProps & {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among a few options, all visible at once. */
export function ChipsField<Value extends string>(props: ChipsFieldProps<Value>) {
  const { label, options, value, onChange, ...frameProps } = props;
  return (
    <FieldFrame {...frameProps}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
