import { screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { createOrganisation } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { createCost, createProject, uploadDocument } from '@/test/support/builders';

async function openCostSheet(): Promise<TestApp> {
  const administrator = await createOrganisation(backend);
  const project = await createProject(administrator);
  const { documentRef } = await uploadDocument(administrator);
  await createCost(administrator, project, { description: 'Scaffolding', documentRef });
  const app = await renderApp(administrator, `/projects/${project.id}/costs`);
  await pressButton(app, /Scaffolding/);
  return app;
}

test('a sheet that opens from a sheet is a second Modal only on Android', async () => {
  const app = await openCostSheet();

  await pressButton(app, 'Withdraw');
  await screen.findByText('Withdraw this cost?');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test('a failed download is reported inside its sheet', async () => {
  const app = await openCostSheet();
  app.device.documents.exportRemoteFile.mockRejectedValue(new Error('Unable to download a file'));

  await pressButton(app, 'Open quote.pdf');

  expect(await within(screen.getByLabelText('Material cost')).findByText(/could not be downloaded/)).toBeVisible();
});
