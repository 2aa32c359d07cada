import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';

import { type Action, Button } from './Button';
import { joinClassNames } from './classNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = { amber: 'warning', green: 'checkCircle', red: 'error' };

type NoticeProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  action?: Action;
  children?: ReactNode;
};

export function Notice({ tone = 'blue', icon, title, message, action, children }: NoticeProps) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      className={joinClassNames('flex-row gap-2.5 rounded-card p-3', action && 'wide:items-center')}
      style={{ backgroundColor: tones[tone].background }}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'info'} tone={tone} />
      <View className="flex-1 gap-2.5 wide:flex-row wide:items-center">
        <View className="gap-0.5 wide:flex-1">
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={tone}>{message}</Text> : null}
          {children}
        </View>
        {action && <Button {...action} variant="secondary" size="small" className="self-start" />}
      </View>
    </View>
  );
}

/** The refusal of a form or an action. Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message?: string | null }) {
  return message ? <Notice tone="red" message={message} /> : null;
}
