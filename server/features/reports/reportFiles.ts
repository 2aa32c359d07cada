import { randomUUID, subtle } from 'node:crypto';

import { REPORT_KIND_LABELS } from '@/domain/reports';
import type { Dependencies } from '@/server/dependencies';
import { createWorkerPool } from '@/server/jobs/workerPool';

import { insertReportFile, type ClaimedReport, type ReportProgress } from './jobQueries';
import type { ReportSelection } from './selection';
import { getCalendarDate } from './timeZone';
import type { RenderTask } from './worker';

/** What the steps of one running report share. */
export type ReportRun = Dependencies & {
  report: ClaimedReport;
  selection: ReportSelection;
  /** Rejects when the report must stop. */
  saveProgress: (progress: ReportProgress) => Promise<void>;
};

const FILE_TYPES = {
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// File systems allow 255 bytes in a name, and a character takes up to four.
const MAX_PROJECT_NAME_LENGTH = 45;
const RESERVED_FILE_NAME_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|]+/gu;

// The timeout is shorter than the five minutes after which a report counts as stalled.
const workerPool = createWorkerPool<RenderTask, ArrayBuffer>({
  featureName: 'reports',
  timeoutMs: 240_000,
  maxHeapMb: 1500,
});

function buildFileName({ report, selection }: ReportRun, task: RenderTask): string {
  const projectName = selection.project.name.replace(RESERVED_FILE_NAME_CHARACTERS, ' ');
  const nameParts = [
    [...projectName].slice(0, MAX_PROJECT_NAME_LENGTH).join('').trim(),
    REPORT_KIND_LABELS[report.kind],
    getCalendarDate(report.createdAt, report.timeZone),
    task.format === 'pptx' && task.deck.partLabel,
  ];
  return `${nameParts.filter(Boolean).join(' - ')}.${task.format}`;
}

/** Renders `task` in a worker thread, and stores the result as a file of the report. */
export async function createReportFile(run: ReportRun, task: RenderTask): Promise<void> {
  const bytes = Buffer.from(await workerPool.runTask(task));
  // Unlike computeSha256, subtle.digest does not block the event loop.
  const contentHash = Buffer.from(await subtle.digest('SHA-256', bytes));
  const id = randomUUID();
  // The row comes first, so that clean-up finds the bytes of an interrupted write. Only a completed report serves it.
  await insertReportFile(run.pool, run.report, {
    id,
    fileName: buildFileName(run, task),
    contentType: FILE_TYPES[task.format],
    byteCount: bytes.length,
    contentHash,
  });
  await run.fileStore.createFile(id, bytes);
}
