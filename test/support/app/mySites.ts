import { waitFor } from '@testing-library/react-native';

import { stubAsyncStorage } from './stubAsyncStorage';

export async function waitUntilSitesAreStored(): Promise<void> {
  await waitFor(async () => {
    expect(await stubAsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/\/sites\/manifest\/$/));
  });
}
