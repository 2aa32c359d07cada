import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { useSession } from '@/services/session/hooks';

import { Hero } from './Hero';
import { OnboardingScreen, StepHeading } from './OnboardingScreen';
import type { SignInScreenProps } from './signInRoutes';

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { hasExpired } = useSession();

  const footer = (
    <>
      {hasExpired && <Notice title="Your session has ended" message="Sign in again. Any unsent work is safe." />}
      <Button label="Sign in" size="large" onPress={() => navigation.navigate('Email')} />
      <Text variant="caption" className="text-center">
        We’ll e-mail you a 6-digit code.
      </Text>
    </>
  );

  if (isWide) {
    return (
      <OnboardingScreen footer={footer}>
        <StepHeading title="Welcome to Frontage">
          Use your work e-mail address. There is no password to remember.
        </StepHeading>
      </OnboardingScreen>
    );
  }
  return (
    <View role="main" className="flex-1 bg-primary" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Hero />
      </ScrollView>
      <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
        <View className="w-full max-w-[520px] gap-3 self-center p-6">{footer}</View>
      </View>
    </View>
  );
}
