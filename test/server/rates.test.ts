import { describe, expect, test } from 'vitest';

import type { Rate } from '@/domain/api/rates';
import { USUAL_ELEMENT_TYPES } from '@/domain/elements';
import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  buildCheckInBody,
  createProject,
  createSite,
  rejectSubmission,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const surveyor = await createMember(administrator, 'Field executive');

const BOARD_RATE: Rate = { type: 'Glow sign board', unit: 'sq_ft', rate: '300' };
const BOARD = { type: 'Glow sign board', widthInches: 120, heightInches: 36, qty: 2 };
const CANOPY = { type: 'Canopy', widthCm: 200, heightCm: 100, qty: 1 };

type Elements = (typeof BOARD | typeof CANOPY)[];

async function createRatedProject(rates = [BOARD_RATE]) {
  const project = await createProject(administrator);
  await administrator.call('replaceRateCard', { id: project.id, body: { rates } });
  return project;
}

async function submitElements(site: Parameters<typeof submitRecce>[1], sizes: Elements) {
  const elements = await Promise.all(sizes.map(async (size) => ({ ...size, photos: [await uploadPhoto(surveyor)] })));
  return submitRecce(surveyor, site, { elements });
}

async function createSurveyedSite(project: { id: string }, elements: Elements, region = 'North') {
  const site = await createSite(administrator, project, { region });
  await approveSubmission(administrator, await submitElements(site, elements));
  return site;
}

async function getRates({ id }: { id: string }) {
  return (await administrator.call('getRateCard', { id })).rates;
}

describe('rate card', () => {
  test('starts with the usual types and no rates', async () => {
    const project = await createProject(administrator);

    expect(await getRates(project)).toMatchObject(USUAL_ELEMENT_TYPES.map((type) => ({ type, rate: null })));
  });

  test("starts as a copy of another project's card", async () => {
    const source = await createRatedProject();

    const project = await createProject(administrator, { rateCardSourceProjectId: source.id });

    expect(await getRates(project)).toEqual([BOARD_RATE]);
  });

  test('is copied without rates into another currency', async () => {
    const source = await createRatedProject();

    const project = await createProject(administrator, { rateCardSourceProjectId: source.id, currency: 'USD' });

    expect(await getRates(project)).toEqual([{ ...BOARD_RATE, rate: null }]);
  });

  test('refuses the same type twice', async () => {
    const { id } = await createProject(administrator);
    const rates = [BOARD_RATE, { ...BOARD_RATE, type: 'GLOW SIGN BOARD' }];

    const response = await administrator.send('replaceRateCard', { id, body: { rates } });

    expect(response.body).toMatchObject({ fieldErrors: { 'rates.1.type': 'This type is already on the card' } });
  });
});

describe('site estimate', () => {
  test('prices 10 ft × 3 ft, quantity 2, at 300 per sq ft as 18000', async () => {
    const { id } = await createSurveyedSite(await createRatedProject(), [BOARD]);

    const estimate = await administrator.call('getSiteEstimate', { id });

    expect(estimate).toMatchObject({ lines: [{ quantity: '60', amount: '18000' }], totalAmount: '18000' });
  });

  test('is empty until the recce is approved', async () => {
    const site = await createSite(administrator, await createRatedProject());
    await submitElements(site, [BOARD]);

    expect(await administrator.call('getSiteEstimate', { id: site.id })).toEqual({ lines: [], totalAmount: null });
  });
});

describe('forecast', () => {
  test('adds the average estimate for each site still to be surveyed', async () => {
    const project = await createRatedProject([BOARD_RATE, { type: 'Canopy', unit: 'sq_m', rate: '1000' }]);
    await createSurveyedSite(project, [BOARD]);
    await createSurveyedSite(project, [CANOPY]);
    await createSite(administrator, project);

    expect(await administrator.call('getForecast', { id: project.id })).toMatchObject({
      estimatedSiteCount: 2,
      unsurveyedSiteCount: 1,
      amounts: { estimated: '20000', averagePerSite: '10000', forecast: '30000' },
    });
  });

  test('counts a site with a missing rate at the average', async () => {
    const project = await createRatedProject();
    await createSurveyedSite(project, [BOARD]);
    await createSurveyedSite(project, [{ ...BOARD, qty: 1 }, CANOPY]);

    expect(await administrator.call('getForecast', { id: project.id })).toMatchObject({
      missingRateSiteCount: 1,
      missingRateTypes: ['Canopy'],
      amounts: { estimated: '18000', forecast: '36000' },
    });
  });

  test('ignores a recce that was rejected before the approved one', async () => {
    const project = await createRatedProject();
    const site = await createSite(administrator, project);
    await rejectSubmission(administrator, await submitElements(site, [{ ...BOARD, qty: 20 }]));
    await approveSubmission(administrator, await submitElements(site, [BOARD]));

    expect((await administrator.call('getForecast', { id: project.id })).amounts?.forecast).toBe('18000');
  });

  test('ignores a check-in that arrives after the recce was submitted', async () => {
    const project = await createRatedProject();
    const site = await createSite(administrator, project);
    const recce = await submitElements(site, [BOARD]);
    await administrator.call('createCheckIn', { body: buildCheckInBody(site, 'recce') });
    await approveSubmission(administrator, recce);

    expect((await administrator.call('getForecast', { id: project.id })).amounts?.forecast).toBe('18000');
  });

  test('ignores cancelled sites', async () => {
    const project = await createRatedProject();
    const site = await createSurveyedSite(project, [BOARD]);

    await administrator.call('cancelSites', { id: project.id, body: { siteIds: [site.id] } });

    expect((await administrator.call('getForecast', { id: project.id })).amounts).toBeNull();
  });

  test("covers only the sites in the caller's scope", async () => {
    const project = await createRatedProject();
    await createSurveyedSite(project, [BOARD], 'North');
    await createSurveyedSite(project, [BOARD], 'South');
    const manager = await createMember(administrator, 'Project manager', { scopeType: 'region', scopeIds: ['North'] });

    expect((await manager.call('getForecast', { id: project.id })).amounts?.forecast).toBe('18000');
  });
});
