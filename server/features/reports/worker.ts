import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { writeDeck } from './deck/presentation';
import type { Deck } from './deck/types';
import { writeTracker, type TrackerRequest } from './tracker/workbook';

export type FileContent = { format: 'pptx'; deck: Deck } | { format: 'xlsx'; tracker: TrackerRequest };
export type RenderTask = FileContent & { outputPath: string };
export type RenderedFile = { byteCount: number; contentHash: Uint8Array };

async function describeFile(filePath: string): Promise<RenderedFile> {
  const hash = createHash('sha256');
  const stream = createReadStream(filePath);
  for await (const chunk of stream) hash.update(chunk);
  return { byteCount: stream.bytesRead, contentHash: hash.digest() };
}

/** Writes the file to `task.outputPath`, so that its bytes never occupy the main thread's memory. */
export async function runTask(task: RenderTask): Promise<RenderedFile> {
  const { outputPath } = task;
  await (task.format === 'pptx' ? writeDeck(task.deck, outputPath) : writeTracker(task.tracker, outputPath));
  return describeFile(outputPath);
}
