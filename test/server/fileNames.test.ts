import { expect, test } from 'vitest';

import { createOrganisation } from '@/test/support/actors';
import { createCost, createProject, uploadDocument } from '@/test/support/builders';
import { createUniquePdf } from '@/test/support/sampleFiles';
import { setUpServer } from '@/test/support/setUpServer';

const administrator = await createOrganisation(await setUpServer());
const project = await createProject(administrator);

test.each([
  { sentName: 'Quote%20v2.pdf', expectedName: 'Quote v2.pdf' },
  { sentName: '50% advance.pdf', expectedName: '50% advance.pdf' },
  { sentName: '..%2Fquote.pdf', expectedName: '.._quote.pdf' },
])('stores the file name $sentName as $expectedName', async ({ sentName, expectedName }) => {
  const { documentRef } = await uploadDocument(administrator, createUniquePdf(), sentName);

  const cost = await createCost(administrator, project, { documentRef });

  expect(cost.documentName).toBe(expectedName);
});
