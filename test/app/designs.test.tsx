import { screen } from '@testing-library/react-native';

import type { Site } from '@/domain/api/sites';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import {
  approveSubmission,
  createProject,
  createSite,
  rejectSubmission,
  submitRecce,
  uploadDocument,
} from '@/test/support/builders';

let designer: Actor;
let approver: Actor;
let project: { id: string };
let site: Site;

beforeAll(async () => {
  designer = await createOrganisation(backend);
  approver = await createMember(designer, 'Approver');
  project = await createProject(designer, { requiresDesignApproval: true });
});

beforeEach(async () => {
  site = await createSite(designer, project);
  await approveSubmission(approver, await submitRecce(designer, site));
});

async function submitDesign() {
  const { documentRef } = await uploadDocument(designer);
  return designer.call('submitDesign', { id: site.id, body: { documentRef } });
}

test('approving the design that a site waits for opens its deployment', async () => {
  await submitDesign();
  const app = await renderApp(approver, `/sites/${site.id}`);
  await screen.findByText('Deployment is waiting for a design');

  await pressButton(app, 'Review the design for Whole site');
  await pressButton(app, 'Approve');

  expect(await screen.findByText('Deployment · Pending')).toBeVisible();
});

test('a rejected design takes a new version', async () => {
  await rejectSubmission(approver, await submitDesign());
  const app = await renderApp(designer, `/sites/${site.id}`);

  await pressButton(app, 'New version of Whole site');
  await pressButton(app, 'Choose artwork');
  await pressButton(app, 'Submit for approval');

  expect(await screen.findByText(/^Version 2 · /)).toBeVisible();
});

test('a design needs artwork', async () => {
  const app = await renderApp(designer, `/sites/${site.id}/designs/new`);

  await pressButton(app, 'Submit for approval');

  expect(await screen.findByText('Choose the artwork to upload')).toBeVisible();
});

test('a design that failed in the outbox reopens with its artwork', async () => {
  const app = await renderApp(designer, `/sites/${site.id}/designs/new`);
  await pressButton(app, 'Choose artwork');
  app.setOnline(false);
  await pressButton(app, 'Submit for approval');
  await screen.findByText(/^Queued\./);
  await pressButton(app, 'Outbox');
  // A site takes no second design while one is pending.
  const pendingDesign = await submitDesign();
  app.setOnline(true);
  await screen.findByText('Failed');
  await rejectSubmission(approver, pendingDesign);

  await pressButton(app, 'Open');
  await pressButton(app, 'Submit for approval');

  await screen.findByText('Design submitted for approval');
  const { designs } = await designer.call('getSite', { id: site.id });
  expect(designs[0]).toMatchObject({ version: 2, fileName: 'quote.pdf' });
});

test('reopening an approved recce returns it to Draft', async () => {
  const app = await renderApp(approver, `/sites/${site.id}`);
  await screen.findByText('Recce · Approved');

  await pressButton(app, 'More actions');
  await pressButton(app, 'Reopen recce');
  await enterText(app, 'Reason', 'The fascia was rebuilt');
  await pressButton(app, 'Reopen recce');

  expect(await screen.findByText('Recce · Draft (rejected)')).toBeVisible();
});
