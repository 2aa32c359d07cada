import { type ColorName, colors, type Tone, tones } from '@/constants/theme';

import { icons } from './icons';

export type IconName = keyof typeof icons;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'ink', tone }: IconProps) {
  const SvgIcon = icons[name];
  const fill = tone ? tones[tone].text : colors[color];
  return <SvgIcon aria-hidden width={size} height={size} fill={fill} style={{ flexShrink: 0 }} />;
}
