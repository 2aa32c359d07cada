import { screen } from '@testing-library/react-native';

import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { createProject, createSite, SITE_LOCATION } from '@/test/support/builders';

import { backend } from './backend';
import { pressButton } from './interactions';
import { renderApp, type TestApp } from './renderApp';
import { checkIn, fillElement } from './visitForm';

/** Creates an organisation whose field executive is assigned the site ST-101. */
export async function createAssignment() {
  const administrator = await createOrganisation(backend);
  const surveyor = await createMember(administrator, 'Field executive');
  const project = await createProject(administrator);
  const site = await createSite(administrator, project, { storeId: 'ST-101', assigneeId: surveyor.userId });
  return { administrator, surveyor, project, site };
}

/** Opens the site's recce form online, and then turns on airplane mode. */
export async function openRecceOffline(surveyor: Actor, site: { id: string }): Promise<TestApp> {
  const app = await renderApp(surveyor, `/sites/${site.id}/recce`);
  await screen.findByText('Check in');
  app.setOnline(false);
  return app;
}

/** Completes and submits the open recce form while offline, and opens the outbox. */
export async function queueRecce(app: TestApp, photoCount = 1): Promise<void> {
  app.device.setPosition({ point: SITE_LOCATION });
  await checkIn(app);
  await fillElement(app, photoCount);
  await pressButton(app, 'Submit recce');
  await pressButton(app, 'Open outbox');
}

export async function waitForEmptyOutbox(): Promise<void> {
  await screen.findByText('Nothing waiting to send');
}

export async function countApprovals(administrator: Actor): Promise<number> {
  const approvals = await administrator.call('listApprovals', {});
  return approvals.items.length;
}
