import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createRateListSchema, type Rate } from '@/domain/api/rates';
import { createTypedAmountSchema } from '@/domain/money';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';

function createRateCardFormSchema(currency: string) {
  const optionalRateSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createTypedAmountSchema(currency).nullable());
  return z.object({ rates: createRateListSchema(optionalRateSchema) });
}

type RateCardFormValues = z.input<ReturnType<typeof createRateCardFormSchema>>;

export function useRateCardForm(rates: Rate[], currency: string, outboxRef: string | undefined) {
  const reopenedValues = useReopenedFormValues<RateCardFormValues>(outboxRef);
  const form = useForm<RateCardFormValues, unknown, { rates: Rate[] }>({
    resolver: zodResolver(createRateCardFormSchema(currency)),
    defaultValues: reopenedValues ?? { rates: rates.map((rate) => ({ ...rate, rate: rate.rate ?? '' })) },
  });
  useReopenedRefusal(form, outboxRef);
  return form;
}

export type RateCardForm = ReturnType<typeof useRateCardForm>;
