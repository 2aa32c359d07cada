import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { OwnMembership } from '@/domain/api/account';
import type { OfflineProject } from '@/domain/api/mySites';
import type { SiteDetail } from '@/domain/api/sites';
import { USUAL_ELEMENT_TYPES } from '@/domain/elements';
import { buildNewSite } from '@/domain/sites';
import { useCachedCopyReport, useIsOnline } from '@/services/connection/hooks';
import { useQueuedWrites, type QueuedWrite } from '@/services/outbox/hooks';
import { useAppSelector } from '@/services/redux/hooks';
import type { RootState } from '@/services/redux/types';
import { useMember } from '@/services/session/hooks';

const NO_PROJECTS: OfflineProject[] = [];

const selectDownloadedSites = createSelector([(state: RootState) => state.mySites.download], (download) => {
  const projectsById = new Map(download?.projects.map((project) => [project.id, project]));
  return (download?.sites ?? []).flatMap((site): SiteDetail[] => {
    const project = projectsById.get(site.projectId);
    return project ? [{ ...site, project }] : [];
  });
});

/** Gives the offline banner the age of the download, while the enclosing screen `isShowingDownload`. */
export function useDownloadAgeReport(isShowingDownload: boolean): void {
  const isOnline = useIsOnline();
  useCachedCopyReport(useAppSelector((state) => (isShowingDownload && !isOnline ? state.mySites.syncedAt : null)));
}

/** Returns the projects that accept new sites, as last downloaded. */
export function useOfflineProjects(): OfflineProject[] {
  return useAppSelector((state) => state.mySites.download?.projects ?? NO_PROJECTS);
}

/** Names come from the server, so a queued site has only IDs. */
function describeQueuedAssignee(assigneeId: string | null | undefined, member: OwnMembership): string | null {
  if (!assigneeId) return null;
  return assigneeId === member.userId ? 'You' : 'Assigned';
}

function buildQueuedSite(
  { clientRef, request, queuedAt }: QueuedWrite<'createSite'>,
  projects: OfflineProject[],
  member: OwnMembership,
): SiteDetail {
  // A project that is itself queued has not been downloaded.
  const project = projects.find(({ id }) => id === request.id) ?? {
    name: 'New project',
    client: '',
    status: 'active',
    currency: member.orgCurrency,
    requiresDesignApproval: false,
    elementTypes: USUAL_ELEMENT_TYPES,
  };
  return {
    ...buildNewSite(clientRef, request.id, request.body),
    assigneeName: describeQueuedAssignee(request.body.assigneeId, member),
    vendorName: request.body.vendorId ? (member.vendorName ?? 'Vendor chosen') : null,
    updatedAt: queuedAt,
    project,
    elements: [],
    recce: null,
    deployment: null,
    designs: [],
    outcomeVisit: null,
  };
}

/** Returns the sites that were added on this device and have not reached the server. */
export function useQueuedSites(): SiteDetail[] {
  const writes = useQueuedWrites('createSite');
  const projects = useOfflineProjects();
  const member = useMember();
  return useMemo(() => writes.map((write) => buildQueuedSite(write, projects, member)), [writes, projects, member]);
}

/** Returns every site that is available without a connection: the queued new ones and the downloaded ones. */
export function useLocalSites(): SiteDetail[] {
  const queuedSites = useQueuedSites();
  const downloadedSites = useAppSelector(selectDownloadedSites);

  return useMemo(() => {
    // After a lost response, a site is both queued and on the server.
    const unsentSites = queuedSites.filter((site) => !downloadedSites.some(({ id }) => id === site.id));
    return [...unsentSites, ...downloadedSites];
  }, [queuedSites, downloadedSites]);
}

/** Returns the recces and deployments in the outbox, failed ones included. A visit outcome is not a submission. */
export function useUnsentSubmissions(): QueuedWrite<'submitVisit'>[] {
  const visits = useQueuedWrites('submitVisit');
  return useMemo(() => visits.filter(({ request }) => !request.body.outcome), [visits]);
}
