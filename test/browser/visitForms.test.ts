import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Site } from '@/domain/api/sites';
import { type Actor, createMember } from '@/test/support/actors';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { approveSubmission, createProject, createSite, SITE_LOCATION, submitRecce } from '@/test/support/builders';

test.use({
  viewport: PHONE_VIEWPORT,
  timezoneId: 'Asia/Kolkata',
  permissions: ['geolocation'],
  geolocation: SITE_LOCATION,
});

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function choosePhotos(page: Page, buffers: Buffer[], mimeType = 'image/jpeg'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await (await fileChooser).setFiles(buffers.map((buffer) => ({ name: 'photo', mimeType, buffer })));
  await page.getByRole('button', { name: `View photo 1 of ${buffers.length}` }).waitFor();
}

async function fillRecce(page: Page, administrator: Actor): Promise<Site> {
  const site = await createSite(administrator, await createProject(administrator));
  await openAs(page, administrator, `/sites/${site.id}/recce`);
  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Flange' }).click();
  await page.getByLabel('Width (cm)').fill('60');
  await page.getByLabel('Height (cm)').fill('45');
  return site;
}

async function submitVisit(page: Page, administrator: Actor, site: Site) {
  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByText(/^Checked in/).waitFor();
  await page.getByRole('button', { name: /^Submit/ }).click();
  await page.getByRole('heading', { name: / submitted$/ }).waitFor();
  return administrator.call('getSite', { id: site.id });
}

/** Returns the submitted photo's record together with its stored format and pixel size. */
async function submitPhoto(page: Page, administrator: Actor, site: Site) {
  const photo = (await submitVisit(page, administrator, site)).elements[0]?.photos[0];
  const response = await page.request.get(String(photo?.fileUrl));
  const { format, width, height } = await sharp(await response.body()).metadata();
  return { ...photo, format, width, height };
}

test('a photo with EXIF is stored upright at 1600 px, with its time and position', async ({ page, administrator }) => {
  const image = createImage(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: '2027:01:04 11:00:00' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 30/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '46/1 15/1 0/1' },
    });
  const site = await fillRecce(page, administrator);

  await choosePhotos(page, [await image.jpeg().toBuffer()]);

  expect(await submitPhoto(page, administrator, site)).toMatchObject({
    width: 1200,
    height: 1600,
    takenAt: '2027-01-04T05:30:00.000Z',
    point: { latitude: -23.5, longitude: 46.25 },
  });
});

test('a small PNG without EXIF is stored as a JPEG of the same size, with no point', async ({
  page,
  administrator,
}) => {
  const site = await fillRecce(page, administrator);

  await choosePhotos(page, [await createImage(320, 200).png().toBuffer()], 'image/png');

  expect(await submitPhoto(page, administrator, site)).toMatchObject({
    format: 'jpeg',
    width: 320,
    height: 200,
    point: null,
  });
});

test("a draft's photo is shown after a reload", async ({ page, administrator }) => {
  await fillRecce(page, administrator);
  await choosePhotos(page, [await createImage(300, 200).jpeg().toBuffer()]);

  await page.reload();
  await page.getByRole('button', { name: 'View photo 1 of 1' }).click();

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 300);
});

test('an arrow key shows the next photo in the viewer', async ({ page, administrator }) => {
  await fillRecce(page, administrator);
  await choosePhotos(page, await Promise.all([300, 500].map((width) => createImage(width, 200).jpeg().toBuffer())));
  await page.getByRole('button', { name: 'View photo 1 of 2' }).click();

  await page.keyboard.press('ArrowRight');

  await expect(page.getByAltText('Photo 2 of 2')).toHaveJSProperty('naturalWidth', 500);
});

test('an install date entered in Kolkata reads the same in New York', async ({ page, browser, administrator }) => {
  const approver = await createMember(administrator, 'Approver');
  const site = await createSite(administrator, await createProject(administrator));
  await approveSubmission(approver, await submitRecce(administrator, site));
  // At this instant it is still 4 January in UTC and in New York.
  await page.clock.setSystemTime('2027-01-05T01:00:00+05:30');
  await openAs(page, administrator, `/sites/${site.id}/deployment`);
  await choosePhotos(page, [await createImage(320, 200).jpeg().toBuffer()]);
  const { deployment } = await submitVisit(page, administrator, site);

  const newYorkPage = await browser.newPage({ timezoneId: 'America/New_York' });
  await openAs(newYorkPage, approver, `/approvals/${deployment?.approvalId}`);

  await expect(newYorkPage.getByText(/Installed 5 Jan/)).toBeVisible();
  await newYorkPage.close();
});
