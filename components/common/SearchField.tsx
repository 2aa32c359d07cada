import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors } from '@/constants/theme';

import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEFAULT_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

type SearchFieldProps = {
  value: string;
  /** Called `debounceMs` after the last keystroke. */
  onChange: (value: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  debounceMs?: number;
  className?: string;
};

export function SearchField(props: SearchFieldProps) {
  const { value, onChange, placeholder, accessibilityLabel = 'Search', debounceMs = DEFAULT_DEBOUNCE_MS } = props;
  // The text typed since the last onChange call, or null when `value` is current.
  const [pendingText, setPendingText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = pendingText ?? value;

  function commitText(nextText: string) {
    onChange(nextText);
    setPendingText(null);
  }
  const commitAfterDebounce = useEffectEvent(commitText);

  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => commitAfterDebounce(pendingText), debounceMs);
    return () => clearTimeout(timer);
  }, [pendingText, debounceMs]);

  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-2 rounded-card border bg-card pl-3',
        isFocused ? 'border-accent' : 'border-input',
        props.className,
      )}
    >
      <Icon name="search" color={isFocused ? 'accent' : 'muted'} />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        value={text}
        onChangeText={debounceMs === 0 ? onChange : setPendingText}
        onSubmitEditing={() => commitText(text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 p-0 font-regular text-[16px] text-ink web:outline-none wide:text-[14px]"
      />
      {text !== '' && (
        <IconButton icon="close" iconSize={16} color="muted" label="Clear search" onPress={() => commitText('')} />
      )}
    </View>
  );
}
