import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { joinClassNames } from '@/components/common/classNames';
import { FieldFrame, getFieldBoxClassName } from '@/components/common/FieldFrame';
import { Text } from '@/components/common/Text';

export const CODE_LENGTH = 6;

type CodeFieldProps = { value: string; onChange: (code: string) => void; error?: string };

/** One transparent input covers the six boxes, so paste and one-time-code autofill work as in any text field. */
export function CodeField({ value, onChange, error }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <FieldFrame error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={joinClassNames(
                getFieldBoxClassName({ isInvalid: Boolean(error), isFocused: index === activeIndex }),
                'flex-1 justify-center',
              )}
            >
              <Text variant="headline" weight="medium" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view whose opacity is below 0.01. */}
        <TextInput
          aria-label="6-digit code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          className="absolute inset-0 text-title text-transparent opacity-[0.02]"
        />
      </View>
    </FieldFrame>
  );
}
