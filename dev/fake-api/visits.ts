import { randomUUID } from 'node:crypto';

import type { CheckInInput, Photo, Visit, VisitInput } from '@/domain/api/visits';
import { getVisitFlags } from '@/domain/approvalFlags';
import { requireRecord } from '@/domain/errors';
import { assertProjectActive } from '@/domain/projectStatus';
import { assertRight, VISIT_RIGHTS } from '@/domain/rights';
import { isSiteInScope } from '@/domain/scope';
import { buildEvidence, listPhotoRefs } from '@/domain/visitEvidence';
import { buildCheckIn, buildCheckInEntry, buildVisitEntries } from '@/domain/visitRecords';
import {
  assertAssignedForVisit,
  assertStatusAllowsVisit,
  getStatusAfterCheckIn,
  requireDistanceReason,
  VISIT_STATUS_FIELDS,
} from '@/domain/visits';

import { getUserName } from './account';
import { insertApproval } from './approvals';
import { listOwnFiles } from './files';
import { type Caller, createNotImplementedError, type Handlers } from './handler';
import type { StoredFile, StoredSite } from './store';
import { saveSite } from './timeline';

function getVisitedSite({ organisation, member }: Caller, { siteId, kind }: CheckInInput): StoredSite {
  assertRight(member, VISIT_RIGHTS[kind]);
  const site = requireRecord(organisation.sites.get(siteId), 'site');
  assertAssignedForVisit(member, { ...site, isVisible: isSiteInScope(member, site) }, kind);
  assertProjectActive(site.project);
  return site;
}

function buildVisitRecords(site: StoredSite, visit: Visit, input: VisitInput, files: StoredFile[]) {
  const references = {
    approvedElementIds: site.elements.map((element) => element.id),
    fileIdsByPhotoRef: Object.fromEntries(files.map((file) => [file.clientRef, file.id])),
  };
  const evidence = buildEvidence(input, references, randomUUID);

  function listPhotos(elementId: string): Photo[] {
    return evidence.photos
      .filter((photo) => photo.elementId === elementId)
      .map((photo) => ({
        ...photo,
        id: randomUUID(),
        visitId: visit.id,
        fileUrl: `/api/files/${photo.fileId}`,
        point: photo.point ?? null,
      }));
  }

  return {
    elements: evidence.elements.map((element) => ({ ...element, siteId: site.id, photos: listPhotos(element.id) })),
    installations: evidence.installations.map((installation) => ({
      installDate: null,
      notInstalledReason: null,
      ...installation,
      photos: listPhotos(installation.elementId),
    })),
  };
}

export const visitHandlers: Handlers = {
  createCheckIn({ body, ...caller }) {
    const site = getVisitedSite(caller, body);
    const visit = buildCheckIn(randomUUID(), caller.member.userId, site, body);
    const changes = { [VISIT_STATUS_FIELDS[body.kind]]: getStatusAfterCheckIn(site, body.kind) };
    saveSite(caller, site, changes, [buildCheckInEntry(site, visit)]);
    return visit;
  },

  submitVisit({ body, user, ...caller }) {
    if (body.outcome) throw createNotImplementedError();
    const site = getVisitedSite(caller, body);
    assertStatusAllowsVisit(site, body.kind);
    const checkIn = buildCheckIn(randomUUID(), user.id, site, body);
    const distanceReason = requireDistanceReason(checkIn.distanceM, body.distanceReason);
    const files = listOwnFiles(caller, listPhotoRefs(body));
    const { elements, installations } = buildVisitRecords(site, checkIn, body, files);

    const visit = {
      ...checkIn,
      distanceReason,
      installations,
      userName: getUserName(user),
      submittedAt: new Date().toISOString(),
      approvalId: randomUUID(),
    };
    const changes: Partial<StoredSite> =
      body.kind === 'recce'
        ? { recceStatus: 'submitted', recce: visit, elements }
        : { deployStatus: 'submitted', deployment: visit };
    saveSite(caller, site, { ...changes, rejection: null }, buildVisitEntries(site, visit, { isCheckInStored: true }));
    insertApproval(caller, files, {
      id: visit.approvalId,
      targetType: body.kind,
      targetId: visit.id,
      project: site.project,
      site,
      flags: getVisitFlags(body, visit.distanceM),
      distanceM: visit.distanceM,
      coverFileUrl: files[0]?.fileUrl ?? null,
      recce: site.recce,
      elements: site.elements,
      deployment: site.deployment,
    });
    return visit;
  },
};
