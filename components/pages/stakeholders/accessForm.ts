import { z } from 'zod';

import { type MembershipDetail, type ScopeOptions, scopeSiteSchema } from '@/domain/api/memberships';
import { EMPTY_SCOPE_MESSAGES } from '@/domain/grants';
import { type Scope, scopeSchema } from '@/domain/scope';
import { countSitesInScope } from '@/domain/scopeCounts';
import { formatQuantity } from '@/utils/formatNumber';

/** A null answer has not been given yet. */
const accessFieldsSchema = z.object({
  roleId: z.string().min(1, 'Choose a role'),
  projectAnswer: z.enum(['all', 'chosen']).nullable(),
  projectIds: z.array(z.string()),
  siteAnswer: scopeSchema.shape.scopeType.nullable(),
  regions: z.array(z.string()),
  vendorIds: z.array(z.string()),
  sites: z.array(scopeSiteSchema),
  vendorAnswer: z.enum(['no', 'yes']).nullable(),
  vendorId: z.string().nullable(),
});
export type AccessFormValues = z.infer<typeof accessFieldsSchema>;

/** The form preselects no access. */
export const EMPTY_ACCESS_VALUES: AccessFormValues = {
  roleId: '',
  projectAnswer: null,
  projectIds: [],
  siteAnswer: null,
  regions: [],
  vendorIds: [],
  sites: [],
  vendorAnswer: null,
  vendorId: null,
};

/** Returns a `[field, message]` pair for each of the three questions that lacks a complete answer. */
function listMissingAnswers(values: AccessFormValues): [string, string][] {
  const { projectAnswer, siteAnswer, vendorAnswer } = values;
  const messages = {
    projectAnswer: projectAnswer === null && 'Choose which projects they see',
    projectIds: projectAnswer === 'chosen' && values.projectIds.length === 0 && 'Choose at least one project',
    siteAnswer: siteAnswer === null && 'Choose which sites they see',
    regions: siteAnswer === 'region' && values.regions.length === 0 && EMPTY_SCOPE_MESSAGES.region,
    vendorIds: siteAnswer === 'vendor' && values.vendorIds.length === 0 && EMPTY_SCOPE_MESSAGES.vendor,
    sites: siteAnswer === 'sites' && values.sites.length === 0 && EMPTY_SCOPE_MESSAGES.sites,
    vendorAnswer: vendorAnswer === null && 'Say whether they work for a vendor',
    vendorId: vendorAnswer === 'yes' && values.vendorId === null && 'Choose their vendor',
  };
  return Object.entries(messages).filter((entry): entry is [string, string] => entry[1] !== false);
}

export const accessFormSchema = accessFieldsSchema.superRefine((values, context) => {
  for (const [field, message] of listMissingAnswers(values)) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});

/** An unanswered question restricts nothing, so submit the result only when `listMissingAnswers` is empty. */
function toScope(values: AccessFormValues): Scope {
  const scopeType = values.siteAnswer ?? 'all';
  const siteIds = values.sites.map((site) => site.id);
  return {
    scopeType,
    scopeIds: { all: [], region: values.regions, vendor: values.vendorIds, sites: siteIds }[scopeType],
    projectIds: values.projectAnswer === 'chosen' ? values.projectIds : [],
    vendorId: values.vendorAnswer === 'yes' ? values.vendorId : null,
  };
}

export function toAccessInput(values: AccessFormValues) {
  return { roleId: values.roleId, ...toScope(values) };
}

export function toAccessFormValues(membership: MembershipDetail): AccessFormValues {
  const { roleId, projectIds, scopeType, scopeIds, vendorId } = membership;
  return {
    roleId,
    projectAnswer: projectIds.length === 0 ? 'all' : 'chosen',
    projectIds,
    siteAnswer: scopeType,
    regions: scopeType === 'region' ? scopeIds : [],
    vendorIds: scopeType === 'vendor' ? scopeIds : [],
    sites: membership.scopeSites,
    vendorAnswer: vendorId === null ? 'no' : 'yes',
    vendorId,
  };
}

/** The live summary under the form, for example "Can see 58 sites". */
export function describeVisibleSites(values: AccessFormValues, { siteGroups }: ScopeOptions): string {
  if (listMissingAnswers(values).length > 0) return 'Answer the three questions to set their access';
  return `Can see ${formatQuantity(countSitesInScope(toScope(values), siteGroups, values.sites), 'site')}`;
}
