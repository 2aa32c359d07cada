// Renders assets/mark.svg as the app's icons. Run `npx tsx scripts/generateIcons.ts` after changing the mark.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { colors } from '@/constants/theme';

const MARK_SIZE = 48;

type IconOptions = { size: number; markScale?: number; background?: 'square' | 'rounded' };

const ICONS: Record<string, IconOptions> = {
  app: { size: 1024, background: 'square' },
  // Android crops an adaptive icon to as little as the central 61%.
  adaptive: { size: 1024, markScale: 0.66 },
  splash: { size: 1024 },
  favicon: { size: 96, background: 'rounded' },
};

function buildIconSvg({ size, markScale = 1, background }: IconOptions): string {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const offset = (MARK_SIZE * (1 - markScale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
      <rect width="100%" height="100%" rx="${background === 'rounded' ? '25%' : 0}" fill="${background ? colors.primary : 'none'}"/>
      <g color="${colors.white}" transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
    </svg>`;
}

async function writeIcon(name: string, options: IconOptions): Promise<void> {
  const image = sharp(Buffer.from(buildIconSvg(options)));
  // The App Store refuses an icon that has an alpha channel.
  if (options.background === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`assets/icons/${name}.png`);
}

for (const [name, options] of Object.entries(ICONS)) void writeIcon(name, options);
