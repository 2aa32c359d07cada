import type { Tone } from '@/constants/theme';
import {
  type DeployStatus,
  getSiteStatusLabel,
  type RecceStatus,
  type Status,
  STATUS_LABELS,
  TARGET_TYPE_LABELS,
  type VisitKind,
} from '@/domain/statuses';

import { Badge } from './Badge';

export const STATUS_TONES: Record<Status, Tone> = {
  not_started: 'grey',
  blocked: 'grey',
  cancelled: 'grey',
  closed: 'grey',
  withdrawn: 'grey',
  voided: 'grey',
  pending: 'blue',
  draft: 'navy',
  in_progress: 'navy',
  submitted: 'amber',
  approved: 'green',
  completed: 'green',
  active: 'green',
  rejected: 'red',
};

export function StatusBadge({ status }: { status: Status }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

type SiteStatusBadgeProps = {
  site: { recceStatus: RecceStatus; deployStatus: DeployStatus; rejection: { kind: string } | null };
  kind: VisitKind;
  /** Omits the "Recce · " prefix, for a table whose column names the kind. */
  isKindHidden?: boolean;
};

export function SiteStatusBadge({ site, kind, isKindHidden }: SiteStatusBadgeProps) {
  const status = kind === 'recce' ? site.recceStatus : site.deployStatus;
  const isRejected = site.rejection?.kind === kind;
  const statusLabel = getSiteStatusLabel(status, isRejected);
  const label = isKindHidden ? statusLabel : `${TARGET_TYPE_LABELS[kind]} · ${statusLabel}`;
  return <Badge label={label} tone={STATUS_TONES[isRejected ? 'rejected' : status]} />;
}
