import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { projectInputSchema } from '@/domain/api/projects';
import { createTypedAmountSchema } from '@/domain/money';
import { DATE_ORDER_MESSAGE, hasOrderedDates } from '@/domain/projects';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';

function createProjectFormSchema(currency: string) {
  return projectInputSchema
    .omit({ clientRef: true, status: true })
    .required()
    .extend({ costCap: createTypedAmountSchema(currency), rateCardSourceProjectId: z.string() })
    .refine(hasOrderedDates, {
      path: ['endDate'],
      error: DATE_ORDER_MESSAGE,
      // Reports the date order together with the other fields' errors.
      when: () => true,
    });
}

type ProjectFormSchema = ReturnType<typeof createProjectFormSchema>;

/** `rateCardSourceProjectId` is empty for the usual element types. */
export type ProjectFormValues = z.input<ProjectFormSchema>;

export function useProjectForm(defaultValues: ProjectFormValues, outboxRef: string | undefined) {
  const reopenedValues = useReopenedFormValues<Partial<ProjectFormValues>>(outboxRef);
  const form = useForm<ProjectFormValues, unknown, z.output<ProjectFormSchema>>({
    defaultValues: { ...defaultValues, ...reopenedValues },
    // The cap's allowed decimals depend on the chosen currency.
    resolver: (values, context, options) =>
      zodResolver(createProjectFormSchema(values.currency))(values, context, options),
  });
  useReopenedRefusal(form, outboxRef);
  return form;
}

export type ProjectForm = ReturnType<typeof useProjectForm>;
