import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { joinClassNames } from './classNames';
import { Icon } from './Icon';
import { getSpaceKeyProps } from './keyboardActivation';
import { Text } from './Text';

type CheckedState = boolean | 'mixed';

/** The box alone, for a row or card that is itself the control. */
export function CheckboxMark({ isChecked }: { isChecked: CheckedState }) {
  return (
    <View
      className={joinClassNames(
        'h-5 w-5 items-center justify-center rounded border',
        isChecked ? 'border-primary bg-primary' : 'border-muted bg-card',
      )}
    >
      {isChecked && <Icon name={isChecked === 'mixed' ? 'subtract' : 'check'} size={15} color="white" />}
    </View>
  );
}

function RadioMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={joinClassNames(
        'h-5 w-5 rounded-full bg-card',
        isChecked ? 'border-[6px] border-primary' : 'border border-muted',
      )}
    />
  );
}

type CheckboxProps = { label: string; isChecked: CheckedState; onChange: (isChecked: boolean) => void };

/** A checkbox without visible text. `label` is its accessible name. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const toggleChecked = () => onChange(isChecked !== true);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      {...getSpaceKeyProps(toggleChecked)}
      className="h-11 w-11 items-center justify-center rounded-card active:opacity-60 web:-outline-offset-4"
    >
      <CheckboxMark isChecked={isChecked} />
    </Pressable>
  );
}

type RowProps = {
  label: string;
  description?: string | null;
  leading?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  className?: string;
};
type ToggleRowProps = RowProps & { onChange: (isChecked: boolean) => void };

function RowText({ label, description }: Pick<RowProps, 'label' | 'description'>) {
  return (
    <View className="flex-1">
      <Text variant="label">{label}</Text>
      {description ? <Text variant="caption">{description}</Text> : null}
    </View>
  );
}

function ChoiceRow(props: RowProps & { role: 'checkbox' | 'radio'; onPress: () => void }) {
  const { role, label, description, leading, isChecked, isDisabled, onPress, className } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description ?? undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...(isDisabled ? {} : getSpaceKeyProps(onPress))}
      className={joinClassNames(
        'min-h-12 flex-row items-center gap-3 py-2 active:opacity-60 web:-outline-offset-2',
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {role === 'radio' ? <RadioMark isChecked={isChecked} /> : <CheckboxMark isChecked={isChecked} />}
      {leading}
      <RowText label={label} description={description} />
    </Pressable>
  );
}

export function CheckboxRow({ onChange, ...rowProps }: ToggleRowProps) {
  return <ChoiceRow {...rowProps} role="checkbox" onPress={() => onChange(!rowProps.isChecked)} />;
}

export function RadioRow({ onSelect, ...rowProps }: RowProps & { onSelect: () => void }) {
  return <ChoiceRow {...rowProps} role="radio" onPress={onSelect} />;
}

export function SwitchRow({ label, description, leading, isChecked, isDisabled, onChange, className }: ToggleRowProps) {
  return (
    <View className={joinClassNames('min-h-12 flex-row items-center gap-3 py-2', className)}>
      {leading}
      <RowText label={label} description={description} />
      <Switch aria-label={label} value={isChecked} disabled={isDisabled} onValueChange={onChange} hitSlop={12} />
    </View>
  );
}
