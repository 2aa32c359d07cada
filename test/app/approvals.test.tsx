import { screen, waitFor } from '@testing-library/react-native';

import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { backend } from '@/test/support/app/backend';
import { toggleCheckbox } from '@/test/support/app/choices';
import { enterText, pressButton } from '@/test/support/app/interactions';
import { renderApp } from '@/test/support/app/renderApp';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  getPointAtDistance,
  rejectSubmission,
  submitDeployment,
  submitRecce,
} from '@/test/support/builders';

const DISTANT_CHECK_IN = { checkInPoint: getPointAtDistance(350), distanceReason: 'The entrance has moved' };

let approver: Actor;
let surveyor: Actor;
let project: { id: string };

beforeAll(async () => {
  approver = await createOrganisation(backend, { displayName: 'Arun Kamath' });
  surveyor = await createMember(approver, ['recce.submit', 'deploy.submit', 'cost.add', 'approve.recce'], {
    displayName: 'Mala Naik',
  });
});

beforeEach(async () => {
  project = await createProject(approver, { costCap: '1000' });
});

async function surveyStore(storeId: string, recceFields = {}) {
  const site = await createSite(approver, project, { storeId, name: `Store ${storeId}` });
  return { site, ...(await submitRecce(surveyor, site, recceFields)) };
}

function openInbox(options?: { width: number }) {
  return renderApp(approver, `/approvals?projectId=${project.id}`, options);
}

function openApproval({ approvalId }: { approvalId: string }, actor = approver) {
  return renderApp(actor, `/approvals/${approvalId}`);
}

function getSite({ siteId }: { siteId: string }) {
  return approver.call('getSite', { id: siteId });
}

test('approving a recce shows its deployment as Pending', async () => {
  const recce = await surveyStore('ST-101');
  const app = await renderApp(approver, `/sites/${recce.siteId}`);

  await pressButton(app, 'Review');
  await pressButton(app, 'Approve');

  expect(await screen.findByText('Deployment · Pending')).toBeVisible();
});

test('rejecting a cost of 300 lowers the spent amount by 300', async () => {
  await createCost(surveyor, project, { amount: '600' });
  await createCost(surveyor, project, { amount: '300' });
  const app = await openInbox();

  await pressButton(app, /₹300/);
  await screen.findByText('Spent ₹900 / ₹1,000');
  await pressButton(app, 'Reject');
  await enterText(app, 'Comment', 'Not agreed');
  await pressButton(app, 'Reject and notify');

  expect(await screen.findByText('Spent ₹600 / ₹1,000')).toBeVisible();
});

test('an own recce has both decisions disabled, with who can decide', async () => {
  await openApproval(await surveyStore('ST-101'), surveyor);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByText('You cannot decide your own submission. Arun Kamath can decide it.')).toBeVisible();
});

describe('a check-in 350 m from the site', () => {
  test('shows the distance flag with its reason', async () => {
    await openApproval(await surveyStore('ST-101', DISTANT_CHECK_IN));

    expect(await screen.findByText('Checked in 350 m from the site')).toBeVisible();
    expect(screen.getByText('“The entrance has moved”')).toBeVisible();
  });

  test('can become the pin on approval', async () => {
    const recce = await surveyStore('ST-101', DISTANT_CHECK_IN);
    const app = await openApproval(recce);

    await toggleCheckbox(app, 'Move the pin here');
    await pressButton(app, 'Approve');

    await screen.findByText('Recce approved · ST-101');
    expect((await getSite(recce)).location).toEqual(DISTANT_CHECK_IN.checkInPoint);
  });
});

describe('rejecting a recce', () => {
  test('is blocked without a comment', async () => {
    const app = await openApproval(await surveyStore('ST-101'));

    await pressButton(app, 'Reject');
    await pressButton(app, 'Reject and notify');

    expect(await screen.findByText('Enter a comment of at least 5 characters')).toBeVisible();
    expect(app.network.countRequests('decideApproval')).toBe(0);
  });

  test('clears the comment error when a common reason is chosen', async () => {
    const app = await openApproval(await surveyStore('ST-101'));
    await pressButton(app, 'Reject');
    await pressButton(app, 'Reject and notify');
    await screen.findByText(/at least 5 characters/);

    await toggleCheckbox(app, 'Blurry');

    await waitFor(() => expect(screen.queryByText(/at least 5 characters/)).not.toBeOnTheScreen());
  });

  async function rejectAsBlurry() {
    const recce = await surveyStore('ST-101');
    const app = await openApproval(recce);
    await pressButton(app, 'Reject');
    await toggleCheckbox(app, 'Blurry');
    await pressButton(app, 'Reject and notify');
    await screen.findByText('Recce rejected · ST-101');
    return recce;
  }

  test('with a common reason returns it to Draft', async () => {
    const recce = await rejectAsBlurry();

    expect(await getSite(recce)).toMatchObject({
      recceStatus: 'draft',
      rejection: { comment: 'The photos are blurry.' },
    });
  });

  test('notifies the submitter', async () => {
    const recce = await rejectAsBlurry();

    const { items } = await surveyor.call('listNotifications', {});
    expect(items[0]).toMatchObject({
      body: expect.stringContaining('The photos are blurry.'),
      subjectPath: expect.stringContaining(recce.siteId),
    });
  });
});

test("the viewer's caption says who took an after photo, when and how far from the site", async () => {
  const recce = await surveyStore('ST-101');
  await approveSubmission(approver, recce);
  const app = await openApproval(
    await submitDeployment(surveyor, recce.site, { checkInPoint: getPointAtDistance(40) }),
  );

  await pressButton(app, 'View photo: Glow sign board · After');

  expect(await screen.findByText(/^Mala Naik · .+\d\d:\d\d\sChecked in 40 m from the site$/)).toBeVisible();
});

test('the wide inbox opens a resubmission beside its earlier rejection', async () => {
  const recce = await surveyStore('ST-101');
  await rejectSubmission(approver, recce, 'Measure it again');
  await submitRecce(surveyor, recce.site);

  await openInbox({ width: 1440 });

  expect(await screen.findByText('“Measure it again”')).toBeVisible();
});

test('a decision that comes second is told who decided', async () => {
  const recce = await surveyStore('ST-101');
  const app = await openApproval(recce);
  await screen.findByRole('button', { name: 'Approve' });
  await rejectSubmission(approver, recce);

  await pressButton(app, 'Approve');

  expect(await screen.findByText('ST-101: Already rejected by Arun Kamath.')).toBeOnTheScreen();
});

test('an offline decision is sent on reconnecting', async () => {
  const recce = await surveyStore('ST-101');
  const app = await openInbox();
  await pressButton(app, /Store ST-101/);
  await screen.findByRole('button', { name: 'Approve' });
  app.setOnline(false);

  await pressButton(app, 'Approve');
  await screen.findByText('Queued');
  app.setOnline(true);

  await waitFor(async () => expect((await getSite(recce)).recceStatus).toBe('approved'));
});

describe('approving a selection', () => {
  async function selectAllUnflagged() {
    const app = await openInbox();
    await pressButton(app, 'Select');
    await pressButton(app, 'Select all unflagged');
    await pressButton(app, 'Approve selected');
    return app;
  }

  test('leaves flagged items in the inbox', async () => {
    await surveyStore('ST-101');
    await surveyStore('ST-102', DISTANT_CHECK_IN);
    const app = await selectAllUnflagged();

    await pressButton(app, 'Approve all');

    await screen.findByText('1 item approved');
    expect(screen.getByText(/^Store ST-/)).toHaveTextContent('Store ST-102');
  });

  test('reports an item that could not be approved', async () => {
    await surveyStore('ST-101');
    const contestedRecce = await surveyStore('ST-102');
    const app = await selectAllUnflagged();
    await rejectSubmission(approver, contestedRecce);

    await pressButton(app, 'Approve all');

    expect(await screen.findByText('Already rejected by Arun Kamath.')).toBeVisible();
    expect(screen.getByText('1 of 2 approved')).toBeVisible();
  });

  test('that was queued reports its refusals in the outbox', async () => {
    await surveyStore('ST-101');
    const contestedRecce = await surveyStore('ST-102');
    const app = await selectAllUnflagged();
    app.setOnline(false);
    await pressButton(app, 'Approve all');
    await pressButton(app, 'Outbox');
    await rejectSubmission(approver, contestedRecce);

    app.setOnline(true);

    expect(await screen.findByText('1 of 2 approved. ST-102: Already rejected by Arun Kamath.')).toBeVisible();
  });
});
