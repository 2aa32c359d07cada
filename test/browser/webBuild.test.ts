import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';

for (const encoding of ['br', 'gzip']) {
  test(`serves the bundle as ${encoding}, with long-lived caching`, async ({ request }) => {
    const html = await (await request.get('/projects')).text();
    const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];

    const response = await request.get(bundlePath, { headers: { 'accept-encoding': encoding } });

    expect(response.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  });
}
