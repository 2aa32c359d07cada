import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createProject,
  createSite,
  getPointAtDistance,
  rejectSubmission,
  submitDeployment,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const surveyor = await createMember(administrator, 'Field executive');
const project = await createProject(administrator);

type VisitPhoto = { photoRef: string; takenAt: string; source?: 'camera' | 'gallery' };

function buildRecceFields(photo: VisitPhoto) {
  return { elements: [{ type: 'Flange', widthCm: 60, heightCm: 60, qty: 1, photos: [photo] }] };
}

function getApproval({ approvalId }: { approvalId: string }) {
  return administrator.call('getApproval', { id: approvalId });
}

async function surveyNewSite(recceFields = {}, siteFields = {}) {
  const site = await createSite(administrator, project, siteFields);
  const recce = await submitRecce(surveyor, site, recceFields);
  return { site, recce, approval: await getApproval(recce) };
}

/** Returns the approval of a deployment whose only element has `installation`. */
async function deployNewSite(
  beforePhoto: VisitPhoto,
  installation: { photos: VisitPhoto[] } & ({ installDate: string } | { notInstalledReason: string }),
) {
  const { site, recce, approval } = await surveyNewSite(buildRecceFields(beforePhoto));
  await approveSubmission(administrator, recce);
  const elements = approval.elements.map(({ id }) => ({ elementId: id, ...installation }));
  return getApproval(await submitDeployment(surveyor, site, { elements }));
}

describe('the check-in', () => {
  test.each([
    ['201 m from the site', { checkInPoint: getPointAtDistance(201), distanceReason: 'Moved' }, 'distant_check_in'],
    ['with an accuracy of 101 m', { accuracyM: 101 }, 'low_accuracy'],
    ['with a mock location', { isMocked: true }, 'mock_location'],
  ])('is flagged %s', async (_, fields, flag) => {
    const { approval } = await surveyNewSite(fields);

    expect(approval.flags).toEqual([flag]);
  });

  test.each([
    ['200 m from the site', { checkInPoint: getPointAtDistance(200) }],
    ['with an accuracy of 100 m', { accuracyM: 100 }],
    ['when the device reports no accuracy', { accuracyM: null }],
    ['with a real location', { isMocked: false }],
  ])('is not flagged %s', async (_, fields) => {
    const { approval } = await surveyNewSite(fields);

    expect(approval.flags).toEqual([]);
  });

  test('is flagged at a site without coordinates', async () => {
    const { approval } = await surveyNewSite({}, { location: null });

    expect(approval.flags).toEqual(['site_location_missing']);
  });

  test('is not flagged at a site whose pin came from its approved recce', async () => {
    const { site, recce } = await surveyNewSite({}, { location: null });
    await approveSubmission(administrator, recce);

    const approval = await getApproval(await submitDeployment(surveyor, site));

    expect(approval.flags).toEqual([]);
  });
});

describe('a photo', () => {
  test('from the gallery is flagged', async () => {
    const { approval } = await surveyNewSite(buildRecceFields({ ...(await uploadPhoto(surveyor)), source: 'gallery' }));

    expect(approval.flags).toEqual(['gallery_photo']);
  });

  test('from the camera is not flagged', async () => {
    const { approval } = await surveyNewSite(buildRecceFields({ ...(await uploadPhoto(surveyor)), source: 'camera' }));

    expect(approval.flags).toEqual([]);
  });
});

describe('an element', () => {
  test('that was not installed is flagged', async () => {
    const installation = { notInstalledReason: 'The wall is being painted', photos: [await uploadPhoto(surveyor)] };

    const approval = await deployNewSite(await uploadPhoto(surveyor), installation);

    expect(approval.flags).toEqual(['element_not_installed']);
  });

  test('that was installed with a remark is not flagged', async () => {
    const installation = { installDate: '2027-01-05', remarks: 'Wired late', photos: [await uploadPhoto(surveyor)] };

    const approval = await deployNewSite(await uploadPhoto(surveyor), installation);

    expect(approval.flags).toEqual([]);
  });
});

describe('reuse', () => {
  test('is flagged when the same image is uploaded again for another site', async () => {
    const image = createUniqueJpeg();
    const original = await surveyNewSite(buildRecceFields(await uploadPhoto(surveyor, image)));

    const { approval } = await surveyNewSite(buildRecceFields(await uploadPhoto(surveyor, image)));

    expect(approval).toMatchObject({
      flags: ['reused_photo'],
      reusedPhotos: [{ photoId: approval.elements[0]?.photos[0]?.id, sourceSite: { storeId: original.site.storeId } }],
    });
  });

  test("is flagged when a site's before photo is submitted as its after photo", async () => {
    const photo = await uploadPhoto(surveyor);

    const approval = await deployNewSite(photo, { installDate: '2027-01-05', photos: [photo] });

    expect(approval).toMatchObject({
      flags: ['reused_photo'],
      reusedPhotos: [{ sourceSite: { id: approval.siteId } }],
    });
  });

  test('is not flagged when a photo is carried into a resubmission', async () => {
    const fields = buildRecceFields(await uploadPhoto(surveyor));
    const { site, recce } = await surveyNewSite(fields);
    await rejectSubmission(administrator, recce);

    const approval = await getApproval(await submitRecce(surveyor, site, fields));

    expect(approval.flags).toEqual([]);
  });

  test('is not flagged on the resubmission of a photo that another site has since copied', async () => {
    const fields = buildRecceFields(await uploadPhoto(surveyor));
    const original = await surveyNewSite(fields);
    await rejectSubmission(administrator, original.recce);
    await surveyNewSite(fields);

    const approval = await getApproval(await submitRecce(surveyor, original.site, fields));

    expect(approval.flags).toEqual([]);
  });

  test('stays flagged when the copy is carried into a resubmission', async () => {
    const fields = buildRecceFields(await uploadPhoto(surveyor));
    await surveyNewSite(fields);
    const copy = await surveyNewSite(fields);
    await rejectSubmission(administrator, copy.recce);

    const approval = await getApproval(await submitRecce(surveyor, copy.site, fields));

    expect(approval.flags).toEqual(['reused_photo']);
  });

  test('is not flagged when only another organisation has the image', async () => {
    const image = createUniqueJpeg();
    const outsider = await createOrganisation(server);
    const outsideSite = await createSite(outsider, await createProject(outsider));
    await submitRecce(outsider, outsideSite, buildRecceFields(await uploadPhoto(outsider, image)));

    const { approval } = await surveyNewSite(buildRecceFields(await uploadPhoto(surveyor, image)));

    expect(approval.flags).toEqual([]);
  });

  test("does not name a source site outside the viewer's scope", async () => {
    const northApprover = await createMember(administrator, 'Approver', { scopeType: 'region', scopeIds: ['North'] });
    const fields = buildRecceFields(await uploadPhoto(surveyor));
    await surveyNewSite(fields, { region: 'South' });
    const { recce } = await surveyNewSite(fields, { region: 'North' });

    const approval = await northApprover.call('getApproval', { id: recce.approvalId });

    expect(approval).toMatchObject({ flags: ['reused_photo'], reusedPhotos: [{ sourceSite: null }] });
  });
});
