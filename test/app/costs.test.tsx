import { screen } from '@testing-library/react-native';

import { createMember, createOrganisation } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { chooseOption } from '@/test/support/app/choices';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp, type TestApp } from '@/test/support/app/renderApp';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';

async function createCappedProject() {
  const administrator = await createOrganisation(backend);
  const vendor = await createMember(administrator, 'Vendor');
  const project = await createProject(administrator, { costCap: '1000' });
  return { administrator, vendor, project, costsPath: `/projects/${project.id}/costs` };
}

async function fillCostForm(app: TestApp, amount: string) {
  await chooseOption(app, 'Printing');
  await enterText(app, 'Amount (INR)', amount);
  await enterText(app, 'Description', 'Printed flex');
}

describe('cost entry', () => {
  test('refuses a cost that exceeds the cap as it is typed', async () => {
    const { administrator, project, costsPath } = await createCappedProject();
    await createCost(administrator, project, { amount: '900' });
    const app = await renderApp(administrator, `${costsPath}/new`);

    await fillCostForm(app, '150');

    expect(await screen.findByText('Exceeds project cap by 50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit for approval' })).toBeDisabled();
  });

  test("shows the server's cap refusal to a member who sees no budget", async () => {
    const { administrator, vendor, project, costsPath } = await createCappedProject();
    await createCost(administrator, project, { amount: '900' });
    const app = await renderApp(vendor, `${costsPath}/new`);

    await fillCostForm(app, '150');
    await pressButton(app, 'Submit for approval');

    expect(await screen.findByText('Exceeds project cap by 50')).toBeOnTheScreen();
  });

  test('creates one cost with its quote when two responses are lost', async () => {
    const { administrator, project, costsPath } = await createCappedProject();
    const app = await renderApp(administrator, `${costsPath}/new`);
    await fillCostForm(app, '600');
    await pressButton(app, /Attach a quote/);
    await screen.findByText('quote.pdf');
    app.network.setFault('createCost', 'drop_response', { faultCount: 2 });

    for (let attempt = 1; attempt <= 3; attempt++) await pressButton(app, 'Submit for approval');

    await screen.findByText('Cost submitted for approval');
    const { items } = await administrator.call('listCosts', { id: project.id });
    expect(items).toMatchObject([{ amount: '600', documentName: 'quote.pdf' }]);
  });

  test('needs a connection', async () => {
    const { administrator, costsPath } = await createCappedProject();
    const app = await renderApp(administrator, `${costsPath}/new`);
    await fillCostForm(app, '100');

    app.setOnline(false);
    await pressButton(app, 'Submit for approval');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (INR)')).toHaveDisplayValue('100');
  });
});

describe('ledger', () => {
  async function createPendingCost() {
    const fixture = await createCappedProject();
    await createCost(fixture.vendor, fixture.project, { amount: '200' });
    const cost = await createCost(fixture.vendor, fixture.project, { amount: '300', description: 'Scaffolding' });
    return { ...fixture, cost };
  }

  test('rejecting a pending cost releases its amount', async () => {
    const { administrator, costsPath } = await createPendingCost();
    const app = await renderApp(administrator, costsPath);
    await screen.findByText('Spent ₹500 / ₹1,000');

    await pressButton(app, /Scaffolding/);
    await pressButton(app, 'Review cost');
    await pressButton(app, 'Reject');
    await enterText(app, 'Comment', 'Not in the quote');
    await pressButton(app, 'Reject and notify');

    await screen.findByText('Rejected');
    expect(await screen.findByText('Spent ₹200 / ₹1,000')).toBeOnTheScreen();
  });

  test('the submitter withdraws a pending cost', async () => {
    const { vendor, costsPath } = await createPendingCost();
    const app = await renderApp(vendor, costsPath);

    await pressButton(app, /Scaffolding/);
    await pressButton(app, 'Withdraw');
    await pressButton(app, 'Withdraw cost');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('voiding an approved cost releases its amount', async () => {
    const { administrator, cost, costsPath } = await createPendingCost();
    await approveSubmission(administrator, cost);
    const app = await renderApp(administrator, costsPath);

    await pressButton(app, /Scaffolding/);
    await pressButton(app, 'Void');
    await enterText(app, 'Reason', 'Entered twice');
    await pressButton(app, 'Void cost');

    expect(await screen.findByText('Spent ₹200 / ₹1,000')).toBeOnTheScreen();
  });
});

describe('estimates', () => {
  /** The site has two boards of 10 ft × 3 ft. */
  async function createSurveyedSite() {
    const { administrator, project } = await createCappedProject();
    const surveyor = await createMember(administrator, 'Field executive');
    const site = await createSite(administrator, project);
    const board = { type: 'Glow sign board', widthInches: 120, heightInches: 36, qty: 2 };
    const recce = await submitRecce(surveyor, site, {
      elements: [{ ...board, photos: [await uploadPhoto(surveyor)] }],
    });
    await approveSubmission(administrator, recce);
    return { administrator, siteCostsPath: `/sites/${site.id}?section=costs` };
  }

  test('shows "Rate missing" for a type without a rate', async () => {
    const { administrator, siteCostsPath } = await createSurveyedSite();

    await renderApp(administrator, siteCostsPath);

    expect(await screen.findByText('Rate missing')).toBeOnTheScreen();
  });

  test('prices 10 ft × 3 ft, quantity 2, at 300 per sq ft as 18,000', async () => {
    const { administrator, siteCostsPath } = await createSurveyedSite();
    const app = await renderApp(administrator, siteCostsPath);

    await pressButton(app, 'Rate card');
    await enterText(app, 'Rate for Glow sign board', '300');
    await pressButton(app, 'Save rate card');

    // Once on the element's line and once as the total.
    expect(await screen.findAllByText('₹18,000')).toHaveLength(2);
  });
});
