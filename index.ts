import '@expo/metro-runtime';
import '@/utils/configureZod';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from '@/app/_layout';
import { deviceServices } from '@/services/device';

// SessionGate hides the splash screen once the fonts and the stored session have loaded.
void preventAutoHideAsync();

registerRootComponent(createApp(deviceServices));
