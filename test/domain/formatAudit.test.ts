import { expect, test } from 'vitest';

import type { AuditValues } from '@/domain/auditValues';
import { formatAuditDetails } from '@/utils/formatAudit';
import { formatMoney } from '@/utils/formatMoney';

function formatLines(oldValues: AuditValues | null, newValues: AuditValues | null) {
  const details = formatAuditDetails({ oldValues, newValues, currency: 'INR' });
  return details.map(({ label, oldText, text }) => [label, oldText, text]);
}

test('labels a status change without enum values', () => {
  expect(formatLines({ deployStatus: 'pending' }, { deployStatus: 'in_progress' })).toEqual([
    ['Deployment', 'Pending', 'In progress'],
  ]);
});

test('shows a cleared value as None', () => {
  expect(formatLines({ assigneeName: 'Mala Naik' }, { assigneeName: null })).toEqual([
    ['Assignee', 'Mala Naik', 'None'],
  ]);
});

test("lists a deleted record's values and omits the empty ones", () => {
  expect(formatLines({ name: 'Apex Signs', region: '' }, null)).toEqual([['Name', null, 'Apex Signs']]);
});

test('names the rights that were added and removed', () => {
  expect(formatLines({ rights: ['cost.add', 'site.create'] }, { rights: ['cost.add', 'approve.cost'] })).toEqual([
    ['Rights added', null, 'Approve costs'],
    ['Rights removed', null, 'Add and edit sites'],
  ]);
});

test('lists only the rates that changed', () => {
  const flange = { type: 'Flange', unit: 'piece', rate: '900' } as const;
  const vinyl = { type: 'Vinyl', unit: 'sq_ft', rate: null } as const;

  expect(formatLines({ rates: [flange, vinyl] }, { rates: [flange, { ...vinyl, rate: '65' }] })).toEqual([
    ['Vinyl', 'No rate', `${formatMoney('65', 'INR')} per sq ft`],
  ]);
});
