import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isScopeWithin, UNRESTRICTED_SCOPE } from '@/domain/grants';
import { isSiteInScope, type Scope } from '@/domain/scope';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 3000 };
const PROJECT_IDS = ['project-1', 'project-2'];
const REGIONS = ['North', 'South'];
const VENDOR_IDS = ['vendor-1', 'vendor-2'];

const SITES = PROJECT_IDS.flatMap((projectId) =>
  REGIONS.flatMap((region) =>
    [...VENDOR_IDS, null].map((vendorId) => ({
      id: `${projectId}/${region}/${vendorId}`,
      projectId,
      region,
      vendorId,
    })),
  ),
);
const SCOPE_IDS = { all: [], region: REGIONS, vendor: VENDOR_IDS, sites: SITES.map((site) => site.id) };

const scopeArbitrary: fc.Arbitrary<Scope> = fc.constantFrom('all', 'region', 'vendor', 'sites').chain((scopeType) =>
  fc.record({
    scopeType: fc.constant(scopeType),
    scopeIds: fc.subarray<string>(SCOPE_IDS[scopeType], { minLength: scopeType === 'all' ? 0 : 1 }),
    projectIds: fc.subarray(PROJECT_IDS),
    vendorId: fc.constantFrom(...VENDOR_IDS, null),
  }),
);

function listHiddenSites(scope: Scope) {
  return SITES.filter((site) => !isSiteInScope(scope, site));
}

function isWithin(scope: Scope, outerScope: Scope): boolean {
  return isScopeWithin(scope, outerScope, new Set(listHiddenSites(outerScope).map((site) => site.id)));
}

test('a scope within another shows no site that the other hides', () => {
  const property = fc.property(scopeArbitrary, scopeArbitrary, (scope, outerScope) => {
    fc.pre(isWithin(scope, outerScope));

    expect(listHiddenSites(outerScope).filter((site) => isSiteInScope(scope, site))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('every scope lies within the unrestricted one', () => {
  fc.assert(
    fc.property(scopeArbitrary, (scope) => isWithin(scope, UNRESTRICTED_SCOPE)),
    PROPERTY_OPTIONS,
  );
});

test("a vendor's member lies within a scope of that vendor's sites", () => {
  const vendorScope: Scope = { ...UNRESTRICTED_SCOPE, scopeType: 'vendor', scopeIds: ['vendor-1'] };

  expect(isWithin({ ...UNRESTRICTED_SCOPE, vendorId: 'vendor-1' }, vendorScope)).toBe(true);
});
