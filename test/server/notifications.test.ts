import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import { createCost, createProject, createSite, rejectSubmission, submitRecce } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const project = await createProject(administrator);

function createSurveyor() {
  return createMember(administrator, 'Field executive', { scopeType: 'region', scopeIds: ['North'] });
}

/** Causes one notification for `surveyor`, and returns its site. */
async function rejectNewRecce(surveyor: Actor, comment?: string) {
  const site = await createSite(administrator, project, { region: 'North' });
  await rejectSubmission(administrator, await submitRecce(surveyor, site), comment);
  return site;
}

async function listNotifications(actor: Actor) {
  return (await actor.call('listNotifications', {})).items;
}

async function getUnreadCount(actor: Actor): Promise<number> {
  return (await actor.call('getBadges', {})).unreadNotificationCount;
}

async function getLatestMail(actor: Actor) {
  await server.runJobs();
  return server.mailer.listMails(actor.email).at(-1);
}

test('pages through notifications, newest first', async () => {
  const surveyor = await createSurveyor();
  const olderSite = await rejectNewRecce(surveyor);
  const newerSite = await rejectNewRecce(surveyor);

  const firstPage = await surveyor.call('listNotifications', { query: { limit: 1 } });
  const secondPage = await surveyor.call('listNotifications', {
    query: { limit: 1, cursor: firstPage.nextCursor ?? '' },
  });

  expect(firstPage.items).toMatchObject([{ subjectPath: `/sites/${newerSite.id}` }]);
  expect(secondPage).toMatchObject({ items: [{ subjectPath: `/sites/${olderSite.id}` }], nextCursor: null });
});

test('marks only the given notifications as read', async () => {
  const surveyor = await createSurveyor();
  await Promise.all([rejectNewRecce(surveyor), rejectNewRecce(surveyor)]);
  const notificationIds = (await listNotifications(surveyor)).slice(0, 1).map(({ id }) => id);

  await surveyor.call('markNotificationsRead', { body: { notificationIds } });

  expect(await getUnreadCount(surveyor)).toBe(1);
});

test("marks all of a member's notifications as read, and nobody else's", async () => {
  const [surveyor, colleague] = await Promise.all([createSurveyor(), createSurveyor()]);
  await Promise.all([rejectNewRecce(surveyor), rejectNewRecce(surveyor), rejectNewRecce(colleague)]);

  await surveyor.call('markNotificationsRead', { body: {} });

  expect([await getUnreadCount(surveyor), await getUnreadCount(colleague)]).toEqual([0, 1]);
});

test("hides a notification whose site has left the member's scope", async () => {
  const surveyor = await createSurveyor();
  const [movedSite, remainingSite] = await Promise.all([rejectNewRecce(surveyor), rejectNewRecce(surveyor)]);

  await administrator.call('updateSite', { id: movedSite.id, body: { region: 'South' } });

  expect(await listNotifications(surveyor)).toMatchObject([{ subjectPath: `/sites/${remainingSite.id}` }]);
});

test('hides a cap warning from a member who has lost the budget rights', async () => {
  const budgetHolder = await createMember(administrator, ['budget.edit']);
  await createCost(administrator, await createProject(administrator, { costCap: '1000' }), { amount: '900' });
  const { roleId } = await administrator.call('getMembership', { id: budgetHolder.membershipId });
  expect(await getUnreadCount(budgetHolder)).toBe(1);

  await administrator.call('updateRole', { id: roleId, body: { rights: ['cost.add'] } });

  expect(await listNotifications(budgetHolder)).toEqual([]);
});

describe('notification mail', () => {
  test('links to the subject in its text and HTML parts', async () => {
    const surveyor = await createSurveyor();
    const site = await rejectNewRecce(surveyor);

    const mail = await getLatestMail(surveyor);

    const expectedUrl = `${server.config.publicUrl}/sites/${site.id}?orgId=${surveyor.orgId}`;
    expect(mail?.text).toContain(expectedUrl);
    expect(mail?.html).toContain(`href="${expectedUrl}"`);
  });

  test('escapes what a user typed', async () => {
    const surveyor = await createSurveyor();
    await rejectNewRecce(surveyor, 'Width is <b>wrong</b>');

    expect((await getLatestMail(surveyor))?.html).toContain('Width is &lt;b&gt;wrong&lt;/b&gt;');
  });

  test('is not sent to a user who turned it off', async () => {
    const surveyor = await createSurveyor();
    await surveyor.call('updateProfile', { body: { isEmailEnabled: false } });
    const invitationMail = await getLatestMail(surveyor);

    await rejectNewRecce(surveyor);

    expect(await getLatestMail(surveyor)).toBe(invitationMail);
    expect(await getUnreadCount(surveyor)).toBe(1);
  });
});
