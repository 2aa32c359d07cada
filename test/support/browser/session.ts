import type { Page } from '@playwright/test';

import type { Backend } from '@/test/support/actors';

/** Opens `path` and signs in through the screens. A user with a name and one organisation arrives at `path`. */
export async function openAs(page: Page, user: { backend: Backend; email: string }, path = '/'): Promise<void> {
  await page.goto(path);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await user.backend.readSignInCode(user.email));
  await codeField.waitFor({ state: 'detached' });
}
