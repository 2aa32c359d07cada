const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const GENERATED_DIRECTORIES = ['dist', '.dev-data', 'test-results', 'playwright-report'];

/** Matches `directory` in the project root only, because packages have `dist` directories too. */
function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
// In the browser a module is compiled and run on first use, so the first screen does not wait for all the others.
transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});
resolver.assetExts = resolver.assetExts.filter((extension) => extension !== 'svg').concat('wasm');
resolver.sourceExts = [...resolver.sourceExts, 'svg'];
resolver.blockList = [resolver.blockList, GENERATED_DIRECTORIES.map(buildDirectoryPattern)].flat();

// A production bundle inlines these variables, and Metro's cache would otherwise keep their previous values.
if (process.env.NODE_ENV === 'production') {
  const inlinedValues = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY];
  config.cacheVersion = [config.cacheVersion, ...inlinedValues].join();
}

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
