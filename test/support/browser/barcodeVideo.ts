import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FRAME_SIZE = { width: 640, height: 480 };

/** Writes a one-frame MJPEG video of a Code 128 barcode, for Chromium's `--use-file-for-fake-video-capture`. */
export async function writeBarcodeVideo(videoPath: string, text: string): Promise<void> {
  // The library would otherwise download its WebAssembly module.
  const wasmBytes = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

  const { svg } = await writeBarcode(text, { format: 'Code128', scale: 4 });
  const frame = await sharp({ create: { ...FRAME_SIZE, channels: 3, background: 'white' } })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
  await writeFile(videoPath, frame);
}
