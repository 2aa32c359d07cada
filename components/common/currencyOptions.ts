import { CURRENCIES } from '@/domain/money';

import type { SelectOption } from './OptionSheet';

export const CURRENCY_OPTIONS: SelectOption[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));
