import '@/global.css';

import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LayoutSizeProvider } from '@/components/common/layoutSize';
import { ToastHost } from '@/components/common/toasts';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { paperSettings } from '@/components/layout/paperSettings';
import { SessionGate } from '@/components/layout/SessionGate';
import { paperTheme } from '@/constants/libraryThemes';
import { fonts } from '@/constants/theme';
import { DeviceContext } from '@/services/device/context';
import type { DeviceServices } from '@/services/device/types';
import { StoreProvider } from '@/services/redux/StoreProvider';

import { pages } from './_pages';

const FONT_SOURCES = {
  [fonts.regular]: Roboto_400Regular,
  [fonts.medium]: Roboto_500Medium,
  [fonts.bold]: Roboto_700Bold,
};

export function createApp(device: DeviceServices) {
  return function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    // After a fontError the app runs with the system font.
    const canRenderText = areFontsLoaded || fontError !== null;

    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DeviceContext value={device}>
              <StoreProvider device={device}>
                <PaperProvider theme={paperTheme} settings={paperSettings}>
                  <StatusBar style="dark" />
                  <LayoutSizeProvider>
                    <ErrorBoundary>{canRenderText && <SessionGate pages={pages} />}</ErrorBoundary>
                    <ToastHost />
                  </LayoutSizeProvider>
                </PaperProvider>
              </StoreProvider>
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
