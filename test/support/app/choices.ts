import { screen } from '@testing-library/react-native';

import type { TestApp } from './renderApp';

export async function chooseOption(app: TestApp, name: string): Promise<void> {
  await app.user.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(app: TestApp, name: string): Promise<void> {
  await app.user.press(await screen.findByRole('checkbox', { name }));
}
