import { RATE_UNIT_LABELS, type RateUnit } from '@/domain/api/rates';
import { formatMoney } from '@/utils/formatMoney';

/** "₹300 per sq ft" */
export function formatRate(rate: string, unit: RateUnit, currency: string): string {
  return `${formatMoney(rate, currency)} per ${RATE_UNIT_LABELS[unit]}`;
}
