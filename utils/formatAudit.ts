import type { AuditEntry } from '@/domain/api/audit';
import { COST_CATEGORY_LABELS } from '@/domain/api/costs';
import { RATE_UNIT_LABELS, type Rate } from '@/domain/api/rates';
import { AUDIT_FIELDS, type AuditField, type AuditValues } from '@/domain/auditValues';
import { RIGHT_LABELS, type Right } from '@/domain/rights';
import { OUTCOME_LABELS, STATUS_LABELS, type Status } from '@/domain/statuses';

import { formatDate } from './formatDate';
import { formatMoney } from './formatMoney';
import { formatCoordinates, formatCount, formatDistance } from './formatNumber';

/** One line of an entry. `field` is unique within the entry. `oldText` is null unless the value was replaced. */
type AuditDetail = { field: string; label: string; oldText: string | null; text: string };

type EntryValues = Pick<AuditEntry, 'oldValues' | 'newValues' | 'currency'>;
type ScalarField = Exclude<AuditField, 'rights' | 'rates'>;
type ScalarValues = { [Field in ScalarField]: NonNullable<AuditValues[Field]> };
type FieldFormats = {
  [Field in ScalarField]: {
    label: string;
    formatValue?: (value: ScalarValues[Field], currency: string | null) => string;
  };
};

const NO_VALUE_TEXT = 'None';

function formatStatus(status: Status): string {
  return STATUS_LABELS[status];
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function formatAmount(amount: string, currency: string | null): string {
  return currency === null ? amount : formatMoney(amount, currency);
}

const FIELD_FORMATS: FieldFormats = {
  storeId: { label: 'Store ID' },
  name: { label: 'Name' },
  status: { label: 'Status', formatValue: formatStatus },
  recceStatus: { label: 'Recce', formatValue: formatStatus },
  deployStatus: { label: 'Deployment', formatValue: formatStatus },
  outcome: { label: 'Outcome', formatValue: (outcome) => OUTCOME_LABELS[outcome] },
  isCancelled: { label: 'Status', formatValue: (isCancelled) => formatStatus(isCancelled ? 'cancelled' : 'active') },
  active: { label: 'Status', formatValue: (isActive) => (isActive ? 'Active' : 'Deactivated') },
  client: { label: 'Client' },
  startDate: { label: 'Start date', formatValue: formatDate },
  endDate: { label: 'End date', formatValue: formatDate },
  currency: { label: 'Currency' },
  requiresDesignApproval: { label: 'Require design approval', formatValue: formatBoolean },
  costCap: { label: 'Cost cap', formatValue: formatAmount },
  amount: { label: 'Amount', formatValue: formatAmount },
  category: { label: 'Category', formatValue: (category) => COST_CATEGORY_LABELS[category] },
  description: { label: 'Description' },
  address: { label: 'Address' },
  city: { label: 'City' },
  region: { label: 'Region' },
  location: { label: 'Coordinates', formatValue: formatCoordinates },
  contactRole: { label: 'Contact role' },
  contactPhone: { label: 'Contact phone' },
  roleName: { label: 'Role' },
  projectScope: { label: 'Projects' },
  siteScope: { label: 'Sites' },
  assigneeName: { label: 'Assignee' },
  vendorName: { label: 'Vendor' },
  elementType: { label: 'Element' },
  version: { label: 'Version' },
  fileName: { label: 'File' },
  createdCount: { label: 'Sites added', formatValue: formatCount },
  updatedCount: { label: 'Sites updated', formatValue: formatCount },
  errorCount: { label: 'Rows not imported', formatValue: formatCount },
  distanceM: { label: 'Distance from the site', formatValue: formatDistance },
  comment: { label: 'Comment' },
};

/** An undefined text means that the entry does not record that side of the change. */
function buildDetails(field: string, label: string, oldText?: string, newText?: string): AuditDetail[] {
  if (oldText !== undefined && newText !== undefined && oldText !== newText) {
    return [{ field, label, oldText, text: newText }];
  }
  const text = newText ?? oldText ?? NO_VALUE_TEXT;
  return text === NO_VALUE_TEXT ? [] : [{ field, label, oldText: null, text }];
}

function formatScalar<Field extends ScalarField>(
  field: Field,
  value: ScalarValues[Field] | null | undefined,
  currency: string | null,
): string | undefined {
  if (value === undefined) return undefined;
  if (value === null || value === '') return NO_VALUE_TEXT;
  return FIELD_FORMATS[field].formatValue?.(value, currency) ?? String(value);
}

function formatScalarDetails(field: ScalarField, { oldValues, newValues, currency }: EntryValues): AuditDetail[] {
  const [oldText, newText] = [oldValues, newValues].map((values) =>
    formatScalar(field, values?.[field], values?.currency ?? currency),
  );
  return buildDetails(field, FIELD_FORMATS[field].label, oldText, newText);
}

function formatRightLabels(rights: Right[] = [], excludedRights: Right[] = []): string {
  const labels = rights.filter((right) => !excludedRights.includes(right)).map((right) => RIGHT_LABELS[right]);
  return labels.join(', ') || NO_VALUE_TEXT;
}

function formatRightDetails({ oldValues, newValues }: EntryValues): AuditDetail[] {
  const oldRights = oldValues?.rights;
  const newRights = newValues?.rights;
  if (!oldRights || !newRights) return buildDetails('rights', 'Rights', formatRightLabels(newRights ?? oldRights));
  return [
    ...buildDetails('addedRights', 'Rights added', formatRightLabels(newRights, oldRights)),
    ...buildDetails('removedRights', 'Rights removed', formatRightLabels(oldRights, newRights)),
  ];
}

function formatRate(rates: Rate[], type: string, currency: string | null): string {
  const entry = rates.find((rate) => rate.type === type);
  if (!entry) return 'Not on the card';
  return entry.rate === null ? 'No rate' : `${formatAmount(entry.rate, currency)} per ${RATE_UNIT_LABELS[entry.unit]}`;
}

function formatRateDetails({ oldValues, newValues, currency }: EntryValues): AuditDetail[] {
  const oldRates = oldValues?.rates ?? [];
  const newRates = newValues?.rates ?? [];
  const types = new Set([...oldRates, ...newRates].map((rate) => rate.type));
  return [...types]
    .map((type) => ({
      field: `rates.${type}`,
      label: type,
      oldText: formatRate(oldRates, type, currency),
      text: formatRate(newRates, type, currency),
    }))
    .filter((detail) => detail.oldText !== detail.text);
}

/** Describes the old and new values of an audit entry in users' words. */
export function formatAuditDetails(entry: EntryValues): AuditDetail[] {
  return AUDIT_FIELDS.flatMap((field) => {
    if (field === 'rights') return formatRightDetails(entry);
    return field === 'rates' ? formatRateDetails(entry) : formatScalarDetails(field, entry);
  });
}
