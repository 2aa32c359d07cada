import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Frontage',
  slug: 'frontage',
  scheme: 'frontage',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single', lang: 'en-GB' },
};

export default config;
