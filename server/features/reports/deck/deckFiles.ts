import type { DeckKind } from '@/domain/api/reports';
import { DomainError } from '@/domain/errors';
import { EMPTY_REPORT_MESSAGES } from '@/domain/reports';
import { createReportFile, type ReportRun } from '@/server/features/reports/reportFiles';
import { runInTemporaryDirectory } from '@/server/features/reports/temporaryDirectory';

import { writeSiteImages } from './images';
import { splitIntoParts } from './parts';
import { findDeckSites, findPlannedSites } from './queries';
import type { Deck } from './types';

/** Loads, renders and stores one part at a time, so the memory used does not depend on the number of parts. */
export async function createDeckFiles(run: ReportRun, kind: DeckKind): Promise<void> {
  const { pool, fileStore, report, selection } = run;
  const plannedSites = await findPlannedSites(pool, selection, kind);
  if (plannedSites.length === 0) throw new DomainError('not_found', EMPTY_REPORT_MESSAGES[kind]);

  const parts = splitIntoParts(plannedSites);
  const progress = { siteCount: plannedSites.length, processedSiteCount: 0 };
  const sharedFields = {
    kind,
    organisationName: report.organisationName,
    projectName: selection.project.name,
    client: selection.project.client,
    createdAt: report.createdAt,
    timeZone: report.timeZone,
    totalSiteCount: plannedSites.length,
  };

  for (const [partIndex, part] of parts.entries()) {
    const partLabel = parts.length > 1 ? `Part ${partIndex + 1} of ${parts.length}` : null;
    const sites = await findDeckSites(pool, selection, kind, part);
    const deck: Deck = { ...sharedFields, partLabel, sites, imagesByPhotoId: {} };

    await runInTemporaryDirectory(async (imageDirectory) => {
      for (const site of sites) {
        await run.saveProgress(progress);
        Object.assign(deck.imagesByPhotoId, await writeSiteImages(fileStore, site, imageDirectory));
        progress.processedSiteCount += 1;
      }
      await createReportFile(run, { format: 'pptx', deck });
    });
  }
  await run.saveProgress({ ...progress, siteCount: progress.processedSiteCount });
}
