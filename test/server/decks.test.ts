import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createProject,
  createSite,
  rejectSubmission,
  submitDeployment,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createReportRunner } from '@/test/support/reports';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const { readDeck, runReport } = createReportRunner(server);
const administrator = await createOrganisation(server, { name: 'Rao & Sons' });
const approver = await createMember(administrator, 'Approver');

const BOARD = { type: 'Glow sign board', widthInches: 120, heightInches: 36, qty: 2 };

type SurveyOptions = {
  siteFields?: Parameters<typeof createSite>[2];
  notes?: string;
  photoCount?: number;
  jpeg?: Buffer;
};

/** Creates a project with one site, whose submitted recce has one element. */
async function createSurvey({ siteFields, notes, photoCount = 1, jpeg }: SurveyOptions = {}) {
  const project = await createProject(administrator);
  const site = await createSite(administrator, project, siteFields);
  const photos = await Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(administrator, jpeg)));
  const elements = [{ ...BOARD, notes, photos }];
  const recce = await submitRecce(administrator, site, { checkInAt: '2025-03-09T20:00:00Z', elements });
  return { project, site, recce, photos };
}

async function readRecceDeck(options?: SurveyOptions) {
  const { project } = await createSurvey(options);
  return readDeck(administrator, project, 'recce_deck', { timeZone: 'Asia/Kolkata' });
}

async function readCompletionDeck(result: { installDate: string } | { notInstalledReason: string }) {
  const { project, site, recce } = await createSurvey();
  await approveSubmission(approver, recce);
  const { elements } = await administrator.call('getSite', { id: site.id });
  const photos = [await uploadPhoto(administrator)];
  await submitDeployment(administrator, site, {
    elements: elements.map(({ id }) => ({ elementId: id, photos, ...result })),
  });
  return readDeck(administrator, project, 'completion_deck');
}

function createLandscapeImage() {
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } }).jpeg();
}

describe('a recce deck', async () => {
  const siteFields = { storeId: '00042', name: 'श्री गणेश किराना', address: '12 Rose Road' };
  const { slides, xml } = await readRecceDeck({ siteFields });
  const [cover, summary, siteSlide] = slides;

  test('has a cover with the agency, the project and the client', () => {
    expect(cover).toEqual(expect.arrayContaining(['Rao &amp; Sons', 'Fascia rollout', 'Mango Mobile', 'Recce report']));
  });

  test('has a summary with the total area', () => {
    expect(summary).toEqual(expect.arrayContaining(['Summary', 'Area measured', '60 sq ft']));
  });

  test('identifies the site', () => {
    const expectedTexts = ['00042', 'श्री गणेश किराना', '12 Rose Road, New Delhi · North', '28.6315, 77.2167'];

    expect(siteSlide).toEqual(expect.arrayContaining(expectedTexts));
  });

  test("gives the element's size and area", () => {
    expect(siteSlide).toEqual(expect.arrayContaining(['Glow sign board', '10′ 0″ × 3′ 0″', '60 sq ft']));
  });

  test("dates the visit in the requester's time zone", () => {
    expect(siteSlide).toContain('10 Mar 2025');
  });

  test('declares only the slide master that it contains', () => {
    expect(xml).not.toContain('slideMaster2.xml');
  });

  test('gives each shape on a slide its own ID', () => {
    const idLists = xml.split('<p:spTree>').map((shapeTree) => shapeTree.match(/cNvPr id="\d+"/g) ?? []);

    expect(idLists).toEqual(idLists.map((ids) => [...new Set(ids)]));
  });

  test('marks a recce that is not approved yet', () => {
    expect(siteSlide).toContain('Awaiting approval');
  });
});

describe('the selection of sites', () => {
  test('leaves out a rejected recce', async () => {
    const { project } = await createSurvey();
    await rejectSubmission(approver, await submitRecce(administrator, await createSite(administrator, project)));

    expect(await runReport(administrator, project, 'recce_deck')).toMatchObject({ siteCount: 1 });
  });

  test('follows the filter', async () => {
    const { project, site } = await createSurvey();
    await submitRecce(administrator, await createSite(administrator, project, { region: 'South' }));

    const { xml } = await readDeck(administrator, project, 'recce_deck', { filter: { region: 'South' } });

    expect(xml).not.toContain(site.storeId);
  });

  test('is split into two files at 101 sites', async () => {
    const { project, photos } = await createSurvey();
    const sites = await Promise.all(Array.from({ length: 100 }, () => createSite(administrator, project)));
    await Promise.all(sites.map((site) => submitRecce(administrator, site, { elements: [{ ...BOARD, photos }] })));

    const { files } = await runReport(administrator, project, 'recce_deck');

    expect(files.map((file) => file.fileName.split(' - ').at(-1))).toEqual(['Part 1 of 2.pptx', 'Part 2 of 2.pptx']);
  });
});

describe('photos', () => {
  test('are turned upright and resized to 1000 px', async () => {
    const jpeg = await createLandscapeImage().withMetadata({ orientation: 6 }).toBuffer();

    const { images } = await readRecceDeck({ jpeg });

    expect(await sharp(images[0]).metadata()).toMatchObject({ width: 750, height: 1000 });
  });

  test('are all included when an element has ten', async () => {
    expect((await readRecceDeck({ photoCount: 10 })).images).toHaveLength(10);
  });

  test('may be truncated', async () => {
    const jpeg = await createLandscapeImage().toBuffer();

    expect((await readRecceDeck({ jpeg: jpeg.subarray(0, jpeg.length / 2) })).images).toHaveLength(1);
  });

  test('are replaced by a note when they cannot be decoded', async () => {
    const { project, photos } = await createSurvey();
    await Promise.all(photos.map(({ id }) => server.fileStore.replaceFile(id, Buffer.from('damaged'))));

    const { slides } = await readDeck(administrator, project, 'recce_deck');

    expect(slides[2]).toContain('Photo unavailable');
  });
});

describe('text', () => {
  test('that is too long for its slide continues in full on the next', async () => {
    const notes = 'Bring a ladder.'.repeat(130);

    expect((await readRecceDeck({ notes })).slides[3]).toContain(notes);
  });

  test('has no character that XML forbids', async () => {
    const { xml } = await readRecceDeck({ siteFields: { name: 'Tea\u0001 & Toast\uFFFF' }, notes: 'Damp\u000bwall' });

    expect(xml).not.toMatch(/[^\P{Cc}\t\r\n]|\uFFFF|&(?!#?\w+;)/u);
  });
});

describe('a completion deck', () => {
  test('shows before and after on one slide', async () => {
    const { slides, images } = await readCompletionDeck({ installDate: '2027-01-05' });

    expect(slides[2]).toEqual(expect.arrayContaining(['Before', 'After', '5 Jan 2027']));
    expect(images).toHaveLength(2);
  });

  describe('with an element that was not installed', async () => {
    const { slides } = await readCompletionDeck({ notInstalledReason: 'Owner refused' });

    test('gives the reason', () => {
      expect(slides[2]).toEqual(expect.arrayContaining(['Not installed', 'Owner refused']));
    });

    test('leaves its area out of the summary', () => {
      expect(slides[1]).toContain('0 sq ft');
    });
  });
});
