import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestApp } from './renderApp';

/** Presses the button named `name` once it is shown and enabled. */
export async function pressButton({ user }: TestApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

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
  await fillField('Width (cm)', '366');
  await fillField('Height (cm)', '91');
  for (let index = 0; index < photoCount; index++) await addPhotos(app);
}
