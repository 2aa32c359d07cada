import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, fonts, type Tone, tones, typeScale } from '@/constants/theme';

type FontWeight = keyof typeof fonts;
type VariantStyle = { size: keyof typeof typeScale; weight: FontWeight; color: ColorName };

const VARIANTS = {
  caption: { size: 'caption', weight: 'regular', color: 'muted' },
  body: { size: 'body', weight: 'regular', color: 'ink' },
  label: { size: 'body', weight: 'medium', color: 'ink' },
  title: { size: 'title', weight: 'medium', color: 'ink' },
  section: { size: 'section', weight: 'medium', color: 'ink' },
  headline: { size: 'headline', weight: 'bold', color: 'ink' },
  display: { size: 'display', weight: 'bold', color: 'ink' },
} satisfies Record<string, VariantStyle>;

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

/** Size, weight and colour come from props. `className` is for layout and alignment. */
export function Text({ variant = 'body', weight, color, tone, style, ...textProps }: TextProps) {
  const defaults = VARIANTS[variant];
  const typeStyle = {
    ...typeScale[defaults.size],
    fontFamily: fonts[weight ?? defaults.weight],
    color: tone ? tones[tone].text : colors[color ?? defaults.color],
  };
  return <NativeText {...textProps} style={[typeStyle, style]} />;
}
