// pptxgenjs holds about five copies of each image while it writes, which is 500 MB for a full deck. It is therefore
// given each image's path in place of its bytes, and the images are copied into its archive afterwards, one at a time.
import { strFromU8, unzipSync, Zip, type ZipInputFile } from 'fflate';
import { appendFileSync, readFileSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';

import { repairXml } from './xmlRepairs';

const MEDIA_DIRECTORY = 'ppt/media/';
const ZIP_DEFLATE_METHOD = 8;

/** Returns the `data` of `slide.addImage` that `writeArchive` replaces with the JPEG at `imagePath`. */
export function buildImageReference(imagePath: string): string {
  return `image/jpeg;base64,${Buffer.from(imagePath).toString('base64')}`;
}

/** Compresses with zlib, because `zip` would keep the buffers of each fflate `ZipDeflate` until it ends. */
function addEntry(zip: Zip, filename: string, content: Uint8Array, options?: { level: number }): void {
  const entry: ZipInputFile = { filename, size: content.length, crc: crc32(content), compression: ZIP_DEFLATE_METHOD };
  zip.add(entry);
  entry.ondata?.(null, deflateRawSync(content, options), true);
}

/** Writes the PPTX `archive` to the new file `outputPath`, with its XML repaired and its image references resolved. */
export function writeArchive(archive: Uint8Array, outputPath: string): void {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendFileSync(outputPath, chunk);
  });
  const contentsByName = unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') });

  for (const [name, content] of Object.entries(contentsByName)) {
    const text = strFromU8(content);
    if (name.startsWith(MEDIA_DIRECTORY)) addEntry(zip, name, readFileSync(text), { level: 0 });
    else addEntry(zip, name, Buffer.from(repairXml(text)));
  }
  zip.end();
}
