import { expect } from '@playwright/test';

import { createMember } from '@/test/support/actors';
import { test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite, submitRecce } from '@/test/support/builders';

test('an approver empties the inbox with the keyboard', async ({ page, administrator }) => {
  const surveyor = await createMember(administrator, 'Field executive');
  const project = await createProject(administrator);
  for (const name of ['First Store', 'Second Store', 'Third Store']) {
    await submitRecce(surveyor, await createSite(administrator, project, { name }));
  }

  async function pressKey(key: string, expectedHeading: string) {
    await page.keyboard.press(key);
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  }

  await openAs(page, administrator, '/approvals');
  await expect(page.getByRole('heading', { name: 'First Store' })).toBeVisible();
  await pressKey('j', 'Second Store');
  await pressKey('k', 'First Store');
  await pressKey('a', 'Second Store');
  await pressKey('r', 'Reject this recce?');
  // The comment contains every shortcut key.
  await page.keyboard.type('Just too dark, rejected');
  await pressKey('Enter', 'Third Store');
  await pressKey('a', 'All caught up');

  await expect
    .poll(() => administrator.call('listApprovals', {}))
    .toMatchObject({
      items: [
        { siteName: 'First Store', status: 'approved' },
        { siteName: 'Second Store', status: 'rejected', comment: 'Just too dark, rejected' },
        { siteName: 'Third Store', status: 'approved' },
      ],
    });
});
