import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';

type AppHeaderProps = { title: string; subtitle?: string; onBack?: () => void; trailing?: ReactNode };

/** The phone layout's header. */
export function AppHeader({ title, subtitle, onBack, trailing }: AppHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-divider bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1.5 py-1">
        <View className="min-w-11 grow basis-0 flex-row">
          {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
        </View>
        <View className="shrink px-1">
          <Text role="heading" aria-level={1} variant="title" numberOfLines={1} className="text-center">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} className="text-center">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="min-w-11 grow basis-0 flex-row justify-end">{trailing}</View>
      </View>
    </View>
  );
}
