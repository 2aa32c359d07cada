import { Keyboard, Pressable, View } from 'react-native';

import { joinClassNames } from './classNames';
import { FieldFrame, type FieldFrameProps, getFieldBoxClassName } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type PickerFieldProps = FieldFrameProps & {
  label: string;
  placeholder?: string;
  isDisabled?: boolean;
};

/** A field that displays `valueText` and opens a picker when pressed. */
export function PickerField(props: PickerFieldProps & { valueText?: string; icon?: IconName; onPress: () => void }) {
  const { label, valueText, placeholder = 'Choose', icon = 'chevronDown', isDisabled, onPress, ...frameProps } = props;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={valueText ? `${label}: ${valueText}` : label}
        disabled={isDisabled}
        onPress={openPicker}
        className={joinClassNames(
          getFieldBoxClassName({ isInvalid: Boolean(props.error), isDisabled }),
          'active:bg-tint',
        )}
      >
        <View className="flex-1">
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
          <Text
            variant="title"
            weight="regular"
            color={valueText && !isDisabled ? 'ink' : 'muted'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
          >
            {valueText || placeholder}
          </Text>
        </View>
        <Icon name={icon} size={18} color="muted" />
      </Pressable>
    </FieldFrame>
  );
}
