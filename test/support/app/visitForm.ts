import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from './interactions';
import type { TestApp } from './renderApp';

export async function checkIn(app: TestApp): Promise<void> {
  await pressButton(app, 'Check in');
  await screen.findByText(/^Checked in/);
}

/** Adds what the stub picker returns to the expanded element, and waits until it has been stored. */
export async function addPhotos(app: TestApp, source: 'Camera' | 'Gallery' = 'Camera'): Promise<void> {
  const countPhotos = () => screen.queryAllByLabelText(/^View photo/).length;
  const initialCount = countPhotos();
  await pressButton(app, source);
  await waitFor(() => expect(countPhotos()).toBeGreaterThan(initialCount));
  await screen.findByRole('button', { name: /^Submit/, disabled: false });
}

/** Completes the expanded element of the recce form as a 366 x 91 cm glow sign board. */
export async function fillElement(app: TestApp, photoCount = 1): Promise<void> {
  await pressButton(app, /^Type/);
  await app.user.press(await screen.findByRole('radio', { name: 'Glow sign board' }));
  await enterText(app, 'Width (cm)', '366');
  await enterText(app, 'Height (cm)', '91');
  for (let index = 0; index < photoCount; index++) await addPhotos(app);
}
