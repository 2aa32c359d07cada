import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors, fonts, layout, radii, tones, typeScale } from './constants/theme';

function mapValues<Input, Output>(record: Record<string, Input>, mapValue: (value: Input) => Output) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  // `font-medium` and `font-bold` select a font family: Android does not pick a custom font by weight.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's base styles read gray-400 for placeholder text.
    colors: { ...colors, ...tones, gray: { 400: colors.muted } },
    fontFamily: mapValues(fonts, (fontFamily) => [fontFamily, 'sans-serif']),
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    screens: { wide: `${layout.wideBreakpoint}px` },
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      maxWidth: { form: `${layout.formMaxWidth}px` },
    },
  },
} satisfies Config;
