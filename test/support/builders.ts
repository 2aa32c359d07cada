import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/dev/apiClient';
import type { EndpointInput, EndpointName } from '@/domain/api';
import type { Site } from '@/domain/api/sites';
import type { VisitKind } from '@/domain/statuses';

import { createUniqueJpeg, createUniquePdf } from './sampleFiles';

// Each builder goes through the API and rejects on a refusal. To test a refusal, pass a build*Body result to `send`.

type Body<Name extends EndpointName> = EndpointInput<Name, 'body'>;
type Identified = { id: string };
type VisitedSite = Pick<Site, 'id' | 'location'>;
type Submitted = { approvalId: string | null };
type VisitFields = Partial<Body<'submitVisit'>>;

export const SITE_LOCATION = { latitude: 28.6315, longitude: 77.2167 };

const METRES_PER_LATITUDE_DEGREE = 111_195;

/** Returns the point `distanceM` north of SITE_LOCATION. */
export function getPointAtDistance(distanceM: number) {
  return { ...SITE_LOCATION, latitude: SITE_LOCATION.latitude + distanceM / METRES_PER_LATITUDE_DEGREE };
}

export function createVendor(client: ApiClient, fields: Partial<Body<'createVendor'>> = {}) {
  return client.call('createVendor', { body: { name: `Vendor ${randomUUID().slice(0, 8)}`, ...fields } });
}

export function buildProjectBody(fields: Partial<Body<'createProject'>> = {}): Body<'createProject'> {
  return {
    name: 'Fascia rollout',
    client: 'Mango Mobile',
    startDate: '2027-01-01',
    endDate: '2027-06-30',
    costCap: '100000',
    ...fields,
  };
}

export function createProject(client: ApiClient, fields?: Partial<Body<'createProject'>>) {
  return client.call('createProject', { body: buildProjectBody(fields) });
}

export function buildSiteBody(fields: Partial<Body<'createSite'>> = {}): Body<'createSite'> {
  return {
    storeId: `ST-${randomUUID().slice(0, 8)}`,
    name: 'Connaught Place',
    city: 'New Delhi',
    region: 'North',
    location: SITE_LOCATION,
    ...fields,
  };
}

export function createSite(client: ApiClient, project: Identified, fields?: Partial<Body<'createSite'>>) {
  return client.call('createSite', { id: project.id, body: buildSiteBody(fields) });
}

/** The result is also a valid entry of a visit's `photos`. */
export async function uploadPhoto(client: ApiClient, bytes: Uint8Array = createUniqueJpeg()) {
  const photoRef: string = randomUUID();
  const file = await client.call('uploadPhoto', {
    body: { clientRef: photoRef },
    file: { fileName: 'photo.jpg', bytes },
  });
  return { ...file, photoRef, takenAt: new Date().toISOString() };
}

export async function uploadDocument(client: ApiClient, bytes: Uint8Array = createUniquePdf(), fileName = 'quote.pdf') {
  const documentRef: string = randomUUID();
  const file = await client.call('uploadDocument', { body: { clientRef: documentRef }, file: { fileName, bytes } });
  return { ...file, documentRef };
}

export function buildCheckInBody(site: VisitedSite, kind: VisitKind): Body<'createCheckIn'> {
  return {
    clientRef: randomUUID(),
    siteId: site.id,
    kind,
    checkInPoint: site.location ?? SITE_LOCATION,
    checkInAt: new Date().toISOString(),
    accuracyM: 10,
  };
}

/** Unless `fields` has elements, uploads one photo for one element. */
export async function buildRecceBody(
  client: ApiClient,
  site: VisitedSite,
  fields: VisitFields = {},
): Promise<Body<'submitVisit'>> {
  const elements = fields.elements ?? [
    { type: 'Glow sign board', widthCm: 300, heightCm: 90, qty: 1, photos: [await uploadPhoto(client)] },
  ];
  return { ...buildCheckInBody(site, 'recce'), elements, ...fields };
}

export async function submitRecce(client: ApiClient, site: VisitedSite, fields?: VisitFields) {
  return requireApprovalId(await client.call('submitVisit', { body: await buildRecceBody(client, site, fields) }));
}

async function buildInstalledElements(client: ApiClient, site: Identified) {
  const { elements } = await client.call('getSite', { id: site.id });
  return Promise.all(
    elements.map(async ({ id }) => ({ elementId: id, installDate: '2027-01-05', photos: [await uploadPhoto(client)] })),
  );
}

/** Unless `fields` has elements, marks every element of the recce as installed, with one photo. */
export async function buildDeploymentBody(
  client: ApiClient,
  site: VisitedSite,
  fields: VisitFields = {},
): Promise<Body<'submitVisit'>> {
  const elements = fields.elements ?? (await buildInstalledElements(client, site));
  return { ...buildCheckInBody(site, 'deploy'), elements, ...fields };
}

export async function submitDeployment(client: ApiClient, site: VisitedSite, fields?: VisitFields) {
  return requireApprovalId(await client.call('submitVisit', { body: await buildDeploymentBody(client, site, fields) }));
}

export function buildCostBody(project: Identified, fields: Partial<Body<'createCost'>> = {}): Body<'createCost'> {
  return { projectId: project.id, category: 'material', amount: '100', description: 'ACP sheets', ...fields };
}

export function createCost(client: ApiClient, project: Identified, fields?: Partial<Body<'createCost'>>) {
  return client.call('createCost', { body: buildCostBody(project, fields) });
}

function requireApprovalId<Submission extends Submitted>(submission: Submission): Submission & { approvalId: string } {
  const { approvalId } = submission;
  if (approvalId === null) throw new Error('The submission has no approvalId');
  return { ...submission, approvalId };
}

export function approveSubmission(client: ApiClient, submission: Submitted) {
  return client.call('decideApproval', { id: requireApprovalId(submission).approvalId, body: { status: 'approved' } });
}

export function rejectSubmission(client: ApiClient, submission: Submitted, comment = 'The photo is blurry') {
  return client.call('decideApproval', {
    id: requireApprovalId(submission).approvalId,
    body: { status: 'rejected', comment },
  });
}
