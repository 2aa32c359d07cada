import { type Actor, createMember, findRoleId } from '@/test/support/actors';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  createVendor,
  submitDeployment,
  submitRecce,
  uploadDocument,
  uploadPhoto,
} from '@/test/support/builders';

/** Texts that occur only in these records, so a response that contains one has revealed its record. */
export const MARKERS = {
  project: 'Confidential launch',
  site: 'Confidential store',
  vendor: 'Confidential printers',
  costCap: '98765.43',
  costAmount: '91234.56',
  rate: '321.09',
};

/** Creates a project with one site, given to a vendor, that has a record of every kind. */
export async function createRecords(administrator: Actor) {
  const vendor = await createVendor(administrator, { name: MARKERS.vendor });
  const project = await createProject(administrator, { name: MARKERS.project, costCap: MARKERS.costCap });
  await createCost(administrator, project, { amount: '100' });
  const rates = [{ type: 'Flange', unit: 'piece', rate: MARKERS.rate } as const];
  await administrator.call('replaceRateCard', { id: project.id, body: { rates } });
  const siteFields = { storeId: MARKERS.site, name: MARKERS.site, city: MARKERS.site, region: MARKERS.site };
  const site = await createSite(administrator, project, { ...siteFields, vendorId: vendor.id });

  const surveyor = await createMember(administrator, 'Field executive');
  const photo = await uploadPhoto(surveyor);
  const elements = [{ type: 'Flange', widthCm: 60, heightCm: 60, qty: 1, photos: [photo] }];
  await approveSubmission(administrator, await submitRecce(surveyor, site, { elements }));

  const installer = await createMember(administrator, 'Vendor', { vendorId: vendor.id });
  const deployment = await submitDeployment(installer, site);
  const quote = await uploadDocument(installer);
  const costFields = { siteId: site.id, amount: MARKERS.costAmount, documentRef: quote.documentRef };
  const cost = await createCost(installer, project, costFields);
  await installer.call('createComment', { id: site.id, body: { text: MARKERS.site } });

  const report = await administrator.call('createReport', { id: project.id, body: { kind: 'tracker' } });
  const roleId = await findRoleId(administrator, 'Vendor');
  return { vendor, project, site, photo, installer, deployment, quote, cost, report, roleId };
}

export type Records = Awaited<ReturnType<typeof createRecords>>;
