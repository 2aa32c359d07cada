import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { AppHeader } from '@/components/layout/AppHeader';
import { ScreenBody } from '@/components/layout/ScreenBody';

import { Hero } from './Hero';

export function StepHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pb-2 pt-3">
      <Text role="heading" aria-level={1} variant="headline">
        {title}
      </Text>
      <Text variant="title" weight="regular" color="muted">
        {children}
      </Text>
    </View>
  );
}

type OnboardingScreenProps = { onBack?: () => void; footer: ReactNode; children: ReactNode };

/** The frame of the screens that precede the choice of an organisation. */
export function OnboardingScreen({ onBack, footer, children }: OnboardingScreenProps) {
  const isWide = useIsWide();

  if (!isWide) {
    return (
      <View role="main" className="flex-1 bg-page">
        <AppHeader title="Frontage" onBack={onBack} />
        <ScreenBody isNarrow footer={footer}>
          {children}
        </ScreenBody>
      </View>
    );
  }
  return (
    <View role="main" className="flex-1 flex-row bg-card">
      <ScrollView className="flex-1 bg-primary" contentContainerClassName="grow p-4">
        <Hero />
      </ScrollView>
      <View className="flex-1 bg-page">
        <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View className="m-auto w-full max-w-[448px] gap-4 p-8">
            {children}
            {footer}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
