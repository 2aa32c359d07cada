import { screen } from '@testing-library/react-native';

import { backend } from './backend';
import type { TestApp } from './renderApp';

/** Waits until the button `name` is enabled, and presses it. */
export async function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
  await app.user.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the content of the field `label`. */
export async function enterText(app: TestApp, label: string | RegExp, text: string): Promise<void> {
  await app.user.paste(await screen.findByLabelText(label), text);
}

export async function signInThroughScreens(app: TestApp, email: string): Promise<void> {
  await pressButton(app, 'Sign in');
  await enterText(app, 'E-mail address', email);
  await pressButton(app, 'Send code');
  const codeField = await screen.findByLabelText('6-digit code');
  await app.user.paste(codeField, await backend.readSignInCode(email));
}
