import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/support/app/interactions';
import { getStoredBytes, limitStorage } from '@/test/support/app/stubAsyncStorage';
import { checkIn, fillElement } from '@/test/support/app/visitForm';
import { createVisitScenario } from '@/test/support/app/visitScenario';
import { getPointAtDistance, rejectSubmission, submitRecce } from '@/test/support/builders';

describe('draft', () => {
  test('the check-in, text and photos survive the app being killed', async () => {
    const { site, openForm, submitForm } = await createVisitScenario();
    const app = await openForm('recce');
    await checkIn(app);
    await fillElement(app, 2);
    await enterText(app, 'Notes', 'Socket above the shutter');

    await app.restart(`/sites/${site.id}/recce`);

    expect((await submitForm(app)).elements).toMatchObject([{ notes: 'Socket above the shutter', photos: [{}, {}] }]);
  });

  test('after the app is killed with the camera open, the form reopens with the photo', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    const { createImage, images } = app.device;
    images.launchCamera.mockReturnValue(new Promise(jest.fn()));
    await pressButton(app, 'Add element');
    await pressButton(app, 'Camera');
    await waitFor(() => expect(images.launchCamera).toHaveBeenCalled());
    images.getPendingImages.mockResolvedValueOnce([createImage()]);

    await app.restart('/');

    await screen.findByText('1 of 10');
    expect(screen.getByRole('heading', { name: 'Element 2' })).toBeVisible();
  });

  test('a camera that fails to open leaves no request for the next launch to resume', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    app.device.images.launchCamera.mockRejectedValue(new Error('Camera not available'));

    await pressButton(app, 'Camera');
    await screen.findByText(/^A photo could not be added/);

    expect(getStoredBytes('frontage/user/')).toBe(0);
  });

  test('a save that fails is reported', async () => {
    const { openForm } = await createVisitScenario();
    const app = await openForm('recce');
    await screen.findByLabelText('Notes');
    limitStorage();

    await enterText(app, 'Notes', 'Needs a ladder');

    expect(await screen.findByText(/storage on this device is full/)).toBeVisible();
  });

  test('a discarded draft is not restored after a restart', async () => {
    const { site, openForm } = await createVisitScenario();
    const app = await openForm('recce');
    await enterText(app, 'Notes', 'Needs a ladder');
    await pressButton(app, 'More actions');
    await pressButton(app, 'Discard draft');
    await pressButton(app, 'Discard');
    await screen.findByText('Draft discarded');

    await app.restart(`/sites/${site.id}/recce`);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });
});

test('a rejected recce reopens filled in, and keeps its check-in and photos', async () => {
  const { admin, visitor, site, openForm, submitForm } = await createVisitScenario();
  const rejected = await submitRecce(visitor, site);
  await rejectSubmission(admin, rejected, 'The width looks wrong');
  const app = await openForm('recce');
  await screen.findByText('The width looks wrong');

  await enterText(app, 'Width (cm)', '320');

  expect(await submitForm(app)).toMatchObject({
    recce: { checkInAt: rejected.checkInAt },
    elements: [{ widthCm: 320, heightCm: 90, photos: [{}] }],
  });
});

test('a recce that failed in the outbox is opened, corrected and sent', async () => {
  const { admin, site, openForm, submitForm } = await createVisitScenario();
  const app = await openForm('recce');
  await checkIn(app);
  await fillElement(app);
  app.setOnline(false);
  await pressButton(app, 'Submit recce');
  await screen.findByText('Recce queued');
  await admin.call('updateSite', { id: site.id, body: { location: getPointAtDistance(500) } });
  app.setOnline(true);
  await screen.findByText('Recce not sent');

  await pressButton(app, 'Open outbox');
  await pressButton(app, 'Open');
  await enterText(app, 'Reason for the distance', 'The new pin is wrong');

  expect((await submitForm(app)).recce).toMatchObject({ distanceReason: 'The new pin is wrong' });
});
