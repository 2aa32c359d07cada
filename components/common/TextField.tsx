import { use, useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/constants/theme';

import { joinClassNames } from './classNames';
import {
  FieldFrame,
  type FieldFrameProps,
  type FieldHandle,
  getFieldBoxClassName,
  ReportTypingContext,
} from './FieldFrame';
import { Text } from './Text';

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style' | 'editable'> & {
    label: string;
    isDisabled?: boolean;
    /** Marks the field invalid without the message, for narrow fields whose row displays it. */
    isErrorTextHidden?: boolean;
  };

export function TextField({ ref, ...props }: TextFieldProps) {
  const { label, accessibilityLabel, error, hint, isDisabled, isErrorTextHidden, className, ...inputProps } = props;
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<FieldHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const reportTyping = use(ReportTypingContext);
  const isInvalid = Boolean(error);

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        inputRef.current?.focus();
        // A browser does not scroll to an input that is visible, even when the footer hides its error.
        if (Platform.OS === 'web' && isInvalid) frameRef.current?.focus();
      },
    }),
    [isInvalid],
  );

  return (
    <FieldFrame ref={frameRef} error={isErrorTextHidden ? undefined : error} hint={hint} className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={joinClassNames(
          getFieldBoxClassName({ isInvalid, isFocused, isDisabled }),
          'web:cursor-text web:outline-none',
        )}
      >
        <View className="flex-1">
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={accessibilityLabel ?? label}
            aria-invalid={isInvalid}
            accessibilityHint={error ?? hint}
            readOnly={isDisabled}
            placeholderTextColor={colors.muted}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            {...inputProps}
            onChangeText={(text) => {
              reportTyping?.();
              inputProps.onChangeText?.(text);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            className={joinClassNames(
              'w-full p-0 font-regular text-[16px] web:outline-none',
              inputProps.multiline ? 'max-h-40 min-h-[68px] pt-0.5' : 'min-h-[22px]',
              isDisabled ? 'text-muted' : 'text-ink',
            )}
          />
        </View>
      </Pressable>
    </FieldFrame>
  );
}
