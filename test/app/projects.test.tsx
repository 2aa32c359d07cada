import { screen } from '@testing-library/react-native';

import { createMember, createOrganisation } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import { approveSubmission, createCost, createProject, createSite, submitRecce } from '@/test/support/builders';

async function fillProjectForm(app: TestApp) {
  await enterText(app, 'Project name', 'Facade rollout');
  await enterText(app, 'Client', 'Valley Tea');
  await enterText(app, 'Cost cap (INR)', '1,00,000');
}

async function createProjectWithCost() {
  const administrator = await createOrganisation(backend);
  const project = await createProject(administrator, { costCap: '1000' });
  await createCost(administrator, project, { amount: '900' });
  return { administrator, project };
}

test('lists the first project with nothing spent against its cap', async () => {
  const app = await renderApp(await createOrganisation(backend), '/projects');
  await screen.findByText('No projects yet');

  await pressButton(app, 'New project');
  await fillProjectForm(app);
  await pressButton(app, 'Create project');

  // The digit grouping follows the locale of the machine.
  expect(await screen.findByText(/^Spent ₹0 \/ ₹1,?00,000$/)).toBeOnTheScreen();
});

test('lists a project created offline as queued', async () => {
  const app = await renderApp(await createOrganisation(backend), '/projects/new');
  await fillProjectForm(app);

  app.setOnline(false);
  await pressButton(app, 'Create project');

  await screen.findByText('Queued');
  expect(screen.getByText('Facade rollout')).toBeOnTheScreen();
});

test('saves only the fields that were edited', async () => {
  const { administrator, project } = await createProjectWithCost();
  const app = await renderApp(administrator, `/projects/${project.id}/edit`);
  await enterText(app, 'Client', 'Helix Mobile');
  await administrator.call('updateProject', { id: project.id, body: { costCap: '5000' } });

  await pressButton(app, 'Save changes');

  await screen.findByText('Project saved');
  expect(await administrator.call('getProject', { id: project.id })).toMatchObject({
    client: 'Helix Mobile',
    costCap: '5000',
  });
});

test('shows the next steps of an empty project', async () => {
  const { administrator, project } = await createProjectWithCost();

  await renderApp(administrator, `/projects/${project.id}`);

  expect(await screen.findByRole('heading', { name: 'Next steps' })).toBeOnTheScreen();
});

test('opens the filtered list from a status count', async () => {
  const { administrator, project } = await createProjectWithCost();
  await submitRecce(administrator, await createSite(administrator, project, { name: 'Lantern Store' }));
  await createSite(administrator, project, { name: 'Hall Road Store' });
  const app = await renderApp(await createMember(administrator, 'Approver'), `/projects/${project.id}`);

  await pressButton(app, 'Recce Not started: 1 site');

  expect(await screen.findByText('Hall Road Store')).toBeOnTheScreen();
  expect(screen.queryByText('Lantern Store')).toBeNull();
});

test('refuses a cap below what is spent', async () => {
  const { administrator, project } = await createProjectWithCost();
  const app = await renderApp(administrator, `/projects/${project.id}`);

  await pressButton(app, 'More actions');
  await pressButton(app, 'Change cap');
  await enterText(app, 'New cap (INR)', '800');
  await pressButton(app, 'Save cap');

  expect(await screen.findByText('The cap cannot be lower than the 900 already spent')).toBeOnTheScreen();
});

test('shows what is still pending before closing a project', async () => {
  const { administrator, project } = await createProjectWithCost();
  const app = await renderApp(administrator, `/projects/${project.id}`);

  await pressButton(app, 'More actions');
  await pressButton(app, 'Close project');

  expect(await screen.findByText('₹900 in costs not yet approved')).toBeOnTheScreen();
});

test('says why a closed project lists no pending approvals', async () => {
  const { administrator, project } = await createProjectWithCost();
  await administrator.call('updateProject', { id: project.id, body: { status: 'closed' } });

  await renderApp(administrator, `/projects/${project.id}?tab=approvals`);

  expect(await screen.findByRole('heading', { name: 'This project is closed' })).toBeOnTheScreen();
});

test('activates a draft project', async () => {
  const administrator = await createOrganisation(backend);
  const project = await createProject(administrator, { status: 'draft' });
  const app = await renderApp(administrator, `/projects/${project.id}`);

  await pressButton(app, 'Activate project');
  await pressButton(app, 'Activate');

  await screen.findByText('Project activated');
  expect(await administrator.call('getProject', { id: project.id })).toMatchObject({ status: 'active' });
});

test('counts the sites whose deployment waits for a design', async () => {
  const administrator = await createOrganisation(backend);
  const surveyor = await createMember(administrator, 'Field executive');
  const project = await createProject(administrator, { requiresDesignApproval: true });
  await createSite(administrator, project);
  await approveSubmission(administrator, await submitRecce(surveyor, await createSite(administrator, project)));

  await renderApp(administrator, `/projects/${project.id}`);

  expect(await screen.findByRole('button', { name: 'Waiting for a design: 1 site' })).toBeOnTheScreen();
});
