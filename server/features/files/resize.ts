import sharp from 'sharp';

import { colors } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';

// Optimised Huffman tables would save 3% of the bytes and add a quarter to the time.
const JPEG_OPTIONS = { quality: 75, optimiseCoding: false };

// No image is resized twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Returns `image` as an upright JPEG, never enlarged. A truncated image is decoded as far as its data goes. */
export async function resizeToJpeg(image: Buffer, longEdgePixels: number) {
  return sharp(image, { failOn: 'none', autoOrient: true, limitInputPixels: LIMITS.photoPixelCount })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: colors.white })
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true });
}
