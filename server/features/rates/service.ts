import type { Estimate, Forecast, Rate } from '@/domain/api/rates';
import { diffAuditValues } from '@/domain/auditValues';
import { assertCanSeeBudget } from '@/domain/cap';
import { USUAL_ELEMENT_TYPES } from '@/domain/elements';
import { requireRecord } from '@/domain/errors';
import { buildForecast, estimateSite } from '@/domain/estimates';
import { assertCurrencyPrecision } from '@/domain/money';
import { assertRight } from '@/domain/rights';
import { getVisibleProject, lockOpenProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntry } from '@/server/features/audit/writer';
import { buildProjectSiteFilter } from '@/server/features/sites/filter';
import { countSites } from '@/server/features/sites/list';

import { deleteRates, findApprovedElements, findRates, insertRates, sumApprovedElements } from './queries';

const USUAL_RATE_CARD: Rate[] = USUAL_ELEMENT_TYPES.map((type) => ({ type, unit: 'sq_ft', rate: null }));

/** Gives a new project the usual types, or a copy of another card. Rates are copied only within one currency. */
export async function insertInitialRateCard(
  transaction: Transaction,
  member: Member,
  project: { id: string; currency: string },
  sourceProjectId?: string,
): Promise<void> {
  if (!sourceProjectId) return insertRates(transaction, project.id, USUAL_RATE_CARD);
  const sourceProject = await getVisibleProject(transaction, member, sourceProjectId);
  const sourceRates = await findRates(transaction, sourceProjectId);
  const hasSameCurrency = sourceProject.currency === project.currency;
  const rates = hasSameCurrency ? sourceRates : sourceRates.map((rate) => ({ ...rate, rate: null }));
  await insertRates(transaction, project.id, rates);
}

export async function getRateCard(database: Database, member: Member, projectId: string): Promise<{ rates: Rate[] }> {
  assertCanSeeBudget(member);
  await getVisibleProject(database, member, projectId);
  return { rates: await findRates(database, projectId) };
}

export async function replaceRateCard(
  transaction: Transaction,
  member: Member,
  projectId: string,
  newRates: Rate[],
): Promise<{ rates: Rate[] }> {
  assertRight(member, 'budget.edit');
  // The exclusive lock serialises concurrent replacements, whose inserts would otherwise collide.
  const project = await lockOpenProject(transaction, member, projectId, 'update');
  for (const [index, { rate }] of newRates.entries()) {
    if (rate) assertCurrencyPrecision(`rates.${index}.rate`, rate, project.currency);
  }

  const previousRates = await findRates(transaction, projectId);
  await deleteRates(transaction, projectId);
  await insertRates(transaction, projectId, newRates);
  const rates = await findRates(transaction, projectId);
  const change = diffAuditValues({ rates: previousRates }, { rates });
  if (change) {
    await insertAuditEntry(transaction, member, {
      action: 'budget.change_rates',
      targetId: projectId,
      projectId,
      ...change,
    });
  }
  return { rates };
}

export async function getSiteEstimate(database: Database, member: Member, siteId: string): Promise<Estimate> {
  assertCanSeeBudget(member);
  const site = requireRecord(await findApprovedElements(database, member, siteId), 'site');
  return estimateSite(site.elements, await findRates(database, site.projectId), site.currency);
}

export async function getForecast(database: Database, member: Member, projectId: string): Promise<Forecast> {
  assertCanSeeBudget(member);
  await getVisibleProject(database, member, projectId);
  const siteCondition = buildProjectSiteFilter(member, projectId, {});
  const [groups, siteCount] = await Promise.all([
    sumApprovedElements(database, projectId, siteCondition),
    countSites(database, siteCondition),
  ]);
  return buildForecast(groups, siteCount);
}
