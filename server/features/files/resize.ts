import sharp from 'sharp';

import { colors } from '@/constants/theme';

/** Returns `image` as an upright JPEG, never enlarged. A truncated image is decoded as far as its data goes. */
export async function resizeToJpeg(image: Buffer, longEdgePixels: number) {
  return sharp(image, { failOn: 'none', autoOrient: true })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: colors.white })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
}
