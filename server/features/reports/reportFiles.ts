import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import path from 'node:path';

import { XLSX_CONTENT_TYPE } from '@/domain/contentTypes';
import { REPORT_KIND_LABELS } from '@/domain/reports';
import type { Dependencies } from '@/server/dependencies';
import type { FileStore } from '@/server/features/files/fileStore';
import { createWorkerPool } from '@/server/jobs/workerPool';

import { insertReportFile, type ClaimedReport, type ReportProgress } from './jobQueries';
import type { ReportSelection } from './selection';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { getCalendarDate } from './timeZone';
import type { FileContent, RenderedFile, RenderTask } from './worker';

/** What the steps of one running report share. */
export type ReportRun = Dependencies & {
  report: ClaimedReport;
  selection: ReportSelection;
  /** Rejects when the report must stop. */
  saveProgress: (progress: ReportProgress) => Promise<void>;
};

const CONTENT_TYPES = {
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  xlsx: XLSX_CONTENT_TYPE,
};

// File systems allow 255 bytes in a name, and a character takes up to four.
const MAX_PROJECT_NAME_LENGTH = 45;
const RESERVED_FILE_NAME_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|]+/gu;

// The timeout is shorter than the five minutes after which a report counts as stalled.
const workerPool = createWorkerPool<RenderTask, RenderedFile>({
  featureName: 'reports',
  timeoutMs: 240_000,
  maxHeapMb: 1500,
});

function buildFileName({ report, selection }: ReportRun, content: FileContent): string {
  const projectName = selection.project.name.replace(RESERVED_FILE_NAME_CHARACTERS, ' ');
  const nameParts = [
    [...projectName].slice(0, MAX_PROJECT_NAME_LENGTH).join('').trim(),
    REPORT_KIND_LABELS[report.kind],
    getCalendarDate(report.createdAt, report.timeZone),
    content.format === 'pptx' && content.deck.partLabel,
  ];
  return `${nameParts.filter(Boolean).join(' - ')}.${content.format}`;
}

async function copyToStore(fileStore: FileStore, sourcePath: string, key: string): Promise<void> {
  const source = await open(sourcePath);
  await fileStore.createFile(key, source.createReadStream()).finally(() => source.close());
}

/** Renders `content` in a worker thread, and stores the result as a file of the report. */
export function createReportFile(run: ReportRun, content: FileContent): Promise<void> {
  return runInTemporaryDirectory(async (outputDirectory) => {
    const file = {
      id: randomUUID(),
      fileName: buildFileName(run, content),
      contentType: CONTENT_TYPES[content.format],
    };
    const outputPath = path.join(outputDirectory, file.id);
    const renderedFile = await workerPool.runTask({ ...content, outputPath });
    // The row comes first, so that clean-up finds the bytes of an interrupted copy. Only a completed report serves it.
    await insertReportFile(run.pool, run.report, { ...file, ...renderedFile });
    await copyToStore(run.fileStore, outputPath, file.id);
  });
}
