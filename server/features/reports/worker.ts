import { move } from 'piscina';

import { renderDeck } from './deck/presentation';
import type { Deck } from './deck/types';
import { renderTracker, type TrackerRequest } from './tracker/workbook';

export type RenderTask = { format: 'pptx'; deck: Deck } | { format: 'xlsx'; tracker: TrackerRequest };

/** Resolves with the file's bytes, which are transferred to the main thread instead of copied. */
export async function runTask(task: RenderTask) {
  return move(task.format === 'pptx' ? await renderDeck(task.deck) : await renderTracker(task.tracker));
}
