import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite } from '@/test/support/builders';
import { CHENNAI } from '@/test/support/mapSites';

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true });

const getPin = (page: Page) => page.getByRole('button', { name: /^Connaught Place/ });
const getScaleBar = (page: Page) => page.getByRole('img', { name: /^Scale/ });

async function getPinPosition(page: Page) {
  const { left, bottom } = await getPin(page).evaluate((pin): DOMRect => pin.getBoundingClientRect().toJSON());
  return { x: left, y: bottom };
}

test.beforeEach(async ({ page, administrator }) => {
  const project = await createProject(administrator);
  await createSite(administrator, project);
  await createSite(administrator, project, { name: 'Marina Mart', ...CHENNAI });
  await openAs(page, administrator, `/projects/${project.id}?tab=map`);
  await expect(getScaleBar(page)).toHaveText('200 km');
});

test('drags the map by a pin without opening its site', async ({ page }) => {
  await getPin(page).hover();

  await page.mouse.down();
  await page.mouse.move(250, 300, { steps: 20 });
  await page.mouse.up();

  await expect.poll(async () => (await getPinPosition(page)).x).toBeGreaterThan(200);
  await expect(page).toHaveURL(/tab=map/);
});

test('zooms with the wheel', async ({ page }) => {
  await page.getByRole('application').hover();

  await page.mouse.wheel(0, -300);

  await expect(getScaleBar(page)).toHaveText('100 km');
});

test('zooms about the centre of a pinch', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { y } = await getPinPosition(page);
  const getTouchPoints = (spread: number) => [-spread, spread].map((offset) => ({ x: 195 + offset, y }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(40) });
  for (let spread = 50; spread <= 160; spread += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(spread) });
  }

  await expect(getScaleBar(page)).toHaveText('100 km');
  expect(Math.abs((await getPinPosition(page)).y - y)).toBeLessThan(30);
});

test('pans with the arrow keys', async ({ page }) => {
  const { x: initialX } = await getPinPosition(page);

  await page.getByRole('application').press('ArrowLeft');

  await expect.poll(async () => (await getPinPosition(page)).x).toBeGreaterThan(initialX + 100);
});
