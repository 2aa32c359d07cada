import { screen, waitFor } from '@testing-library/react-native';

import { POSITION_TIMEOUT_MS } from '@/services/device/freshPosition';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { addPhotos, checkIn, fillElement } from '@/test/support/app/visitForm';
import { createVisitScenario } from '@/test/support/app/visitScenario';
import { createSite, getPointAtDistance } from '@/test/support/builders';

describe('check-in', () => {
  test('350 m from the site demands a reason, and the approval is flagged', async () => {
    const { admin, openForm, submitForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.setPosition({ point: getPointAtDistance(350) });
    await checkIn(app);
    await fillElement(app);
    await pressButton(app, 'Submit recce');
    await screen.findByText('Say why you checked in more than 200 m from the site');

    await enterText(app, 'Reason for the distance', 'The entrance has moved');
    const { recce } = await submitForm(app);

    const approval = await admin.call('getApproval', { id: String(recce?.approvalId) });
    expect(approval).toMatchObject({ distanceM: 350, flags: ['distant_check_in'] });
  });

  test('is required before submitting', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');

    await pressButton(app, 'Submit recce');

    expect(await screen.findByText('Check in before you submit')).toBeVisible();
  });

  test('with location denied, it links to the settings', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.location.requestPermission.mockResolvedValue('denied');

    await pressButton(app, 'Check in');
    await screen.findByText('Location is required to check in');
    await pressButton(app, 'Open settings');

    expect(app.device.links.openSettings).toHaveBeenCalled();
  });

  test('with only approximate location, it asks for precise location', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.location.requestPermission.mockResolvedValue('approximate');

    await pressButton(app, 'Check in');

    expect(await screen.findByText('Precise location is required to check in')).toBeVisible();
  });

  test('can be retried after location services are turned on', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.location.hasServicesEnabled.mockResolvedValueOnce(false);
    await pressButton(app, 'Check in');
    await screen.findByText('Location is turned off');

    await pressButton(app, 'Retry');

    expect(await screen.findByText(/^Checked in/)).toBeVisible();
  });

  test('a position request that hangs times out and offers Retry', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.location.requestPermission.mockImplementationOnce(async () => {
      jest.useFakeTimers();
      return 'granted';
    });
    app.device.location.watchPosition.mockImplementationOnce(() => {
      jest.advanceTimersByTime(POSITION_TIMEOUT_MS);
      jest.useRealTimers();
      return new Promise(jest.fn());
    });

    await pressButton(app, 'Check in');

    await screen.findByText('Couldn’t find your position in time');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('elements', () => {
  test('a size in feet shows its exact area', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');

    await app.user.press(await screen.findByRole('tab', { name: 'ft · in' }));
    await enterText(app, 'Width (ft)', '10');
    await enterText(app, 'Height (ft)', '3');

    expect(await screen.findByText('305 × 91 cm · 30 sq ft')).toBeVisible();
  });

  test('the next recce starts in the unit that was last chosen', async () => {
    const { admin, site, openForm } = await createVisitScenario();
    const nextSite = await createSite(admin, { id: site.projectId });
    const app = await openForm('recce');
    await app.user.press(await screen.findByRole('tab', { name: 'ft · in' }));

    await app.restart(`/sites/${nextSite.id}/recce`);

    expect(await screen.findByLabelText('Width (ft)')).toBeVisible();
  });

  test('a duplicate has the same size and its own photos', async () => {
    const { openForm, submitForm } = await createVisitScenario();
    const app = await openForm('recce');
    await checkIn(app);
    await fillElement(app);

    await pressButton(app, 'Duplicate');
    await addPhotos(app, 'Gallery');

    expect((await submitForm(app)).elements).toMatchObject([
      { type: 'Glow sign board', widthCm: 366, photos: [{ source: 'camera' }] },
      { type: 'Glow sign board', widthCm: 366, photos: [{ source: 'gallery' }] },
    ]);
  });

  test("removing an element deletes its photos' files", async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    await pressButton(app, 'Add element');
    await pressButton(app, 'Element 1, incomplete');
    await addPhotos(app);

    await pressButton(app, 'Remove');
    await pressButton(app, 'Remove element');

    await waitFor(() => expect(app.device.countSavedFiles()).toBe(0));
  });
});

describe('photos', () => {
  test('with the camera denied, the gallery still works', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.images.requestCameraPermission.mockResolvedValue('denied');
    await pressButton(app, 'Camera');
    await screen.findByRole('button', { name: 'Open settings' });

    await addPhotos(app, 'Gallery');

    expect(screen.getByText('1 of 10')).toBeVisible();
  });

  test.each([
    {
      name: 'a portrait photo with EXIF rotation is reduced to 1600 px high',
      image: { width: 3000, height: 4000, exif: { Orientation: 6, PixelXDimension: 4000, PixelYDimension: 3000 } },
      expectedSize: { width: 1200, height: 1600 },
    },
    {
      name: 'a small photo is not enlarged',
      image: { width: 640, height: 480 },
      expectedSize: { width: 640, height: 480 },
    },
  ])('$name', async ({ image, expectedSize }) => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.images.launchGallery.mockResolvedValue([app.device.createImage(image)]);

    await addPhotos(app, 'Gallery');

    expect(app.device.encodedSizes).toEqual([expectedSize]);
  });

  test('a photo is sent with its EXIF position, and one without EXIF with a null point', async () => {
    const { openForm, submitForm } = await createVisitScenario();
    const app = await openForm('recce');
    const { createImage, images } = app.device;
    images.launchGallery.mockResolvedValue([
      createImage({ exif: { GPSLatitude: 28.6, GPSLongitude: 77.2 } }),
      createImage({ exif: null }),
    ]);
    await checkIn(app);
    await fillElement(app, 0);

    await addPhotos(app, 'Gallery');

    const { elements } = await submitForm(app);
    expect(elements[0]?.photos).toMatchObject([{ point: { latitude: 28.6, longitude: 77.2 } }, { point: null }]);
  });

  test('a photo is removed from the viewer', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    await addPhotos(app);

    await pressButton(app, 'View photo 1 of 1');
    await pressButton(app, 'Remove photo');

    expect(await screen.findByText('0 of 10')).toBeVisible();
  });
});

test("an outcome is recorded with the recce form's check-in", async () => {
  const { openForm, submitForm } = await createVisitScenario();
  const app = await openForm('recce');
  await checkIn(app);

  await pressButton(app, 'Can’t complete this visit');
  await app.user.press(await screen.findByRole('radio', { name: 'Store closed' }));
  await enterText(app, 'Note', 'Opens on Monday');
  await addPhotos(app);

  expect(await submitForm(app)).toMatchObject({ outcome: 'store_closed', outcomeVisit: { note: 'Opens on Monday' } });
});
