import { createContext, type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { Text } from './Text';

/** Provided by the enclosing form's scroll view. Scrolls `view` into the viewport. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Provided by the enclosing sheet, which asks before it discards typed text. Called on each keystroke. */
export const ReportTypingContext = createContext<(() => void) | null>(null);

/** react-hook-form calls `focus` on the first invalid field. */
export type FieldHandle = { focus: () => void };

export type FieldFrameProps = {
  error?: string;
  hint?: string;
  className?: string;
  ref?: Ref<FieldHandle>;
};

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="error" size={16} color="danger" />
      </View>
      <Text color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Places the error or the hint under a control. Its `focus` handle scrolls the control into view. */
export function FieldFrame({ error, hint, className, ref, children }: FieldFrameProps & { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }), [scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} className={joinClassNames('gap-1.5', className)}>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** The outlined box of a field. A 2 px border takes 1 px from the padding, so the content does not move. */
export function getFieldBoxClassName(state: { isInvalid: boolean; isFocused?: boolean; isDisabled?: boolean }): string {
  const { isInvalid, isFocused, isDisabled } = state;
  return joinClassNames(
    'min-h-14 flex-row items-center gap-2 rounded-card',
    isDisabled ? 'bg-page' : 'bg-card',
    isInvalid || isFocused ? 'border-2 px-[13px] py-1.5' : 'border border-input px-3.5 py-[7px]',
    isInvalid && 'border-red-solid',
    isFocused && !isInvalid && 'border-accent',
  );
}
