import { screen } from '@testing-library/react-native';

import { createMember } from '@/test/support/actors';
import { enterText } from '@/test/support/app/interactions';
import { addPhotos, checkIn } from '@/test/support/app/visitForm';
import { createVisitScenario } from '@/test/support/app/visitScenario';
import {
  approveSubmission,
  rejectSubmission,
  submitDeployment,
  submitRecce,
  uploadDocument,
} from '@/test/support/builders';

test('a blocked deployment says what it waits for', async () => {
  const { openForm } = await createVisitScenario();
  await openForm('deployment');

  expect(await screen.findByText('Deployment is blocked until the recce is approved.')).toBeVisible();
});

describe('after the recce is approved', () => {
  async function createSurveyedScenario() {
    const scenario = await createVisitScenario();
    await approveSubmission(scenario.admin, await submitRecce(scenario.visitor, scenario.site));
    return scenario;
  }

  test('the installer sees the recce photo and the approved design', async () => {
    const { admin, site, openForm } = await createSurveyedScenario();
    const manager = await createMember(admin, 'Project manager');
    const { documentRef } = await uploadDocument(manager);
    await approveSubmission(admin, await manager.call('submitDesign', { id: site.id, body: { documentRef } }));

    await openForm('deployment');

    expect(await screen.findByText(/Approved design/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'View the photos from the recce' })).toBeVisible();
  });

  test('an element that was not installed is sent with its reason and no date', async () => {
    const { openForm, submitForm } = await createSurveyedScenario();
    const app = await openForm('deployment');
    await checkIn(app);
    await addPhotos(app);

    await app.user.press(screen.getByRole('tab', { name: 'Not installed' }));
    await enterText(app, 'Why it was not installed', 'The wall is being painted');

    expect((await submitForm(app)).deployment?.installations).toMatchObject([
      { notInstalledReason: 'The wall is being painted', installDate: null },
    ]);
  });

  test('a rejected deployment shows and resends its install date unchanged', async () => {
    const { admin, visitor, site, openForm, submitForm } = await createSurveyedScenario();
    await rejectSubmission(admin, await submitDeployment(visitor, site));

    const app = await openForm('deployment');
    await screen.findByRole('button', { name: 'Install date: 5 Jan 2027' });

    expect((await submitForm(app)).deployment?.installations).toMatchObject([{ installDate: '2027-01-05' }]);
  });
});
