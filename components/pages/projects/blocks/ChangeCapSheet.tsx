import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { showWriteToast } from '@/components/common/toasts';
import { AmountField } from '@/components/pages/costs/blocks/AmountField';
import { useProjectUpdate } from '@/components/pages/projects/useProjectUpdate';
import type { Project } from '@/domain/api/projects';
import { getBudget } from '@/domain/cap';
import { createTypedAmountSchema } from '@/domain/money';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';

import { SpentBar } from './SpentBar';

/** Mount it only while it is open, so that each opening starts with an empty field. */
export function ChangeCapSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const updateProject = useProjectUpdate(project);
  const budget = getBudget(project);
  const form = useForm({
    resolver: zodResolver(z.object({ costCap: createTypedAmountSchema(project.currency) })),
    defaultValues: { costCap: '' },
  });

  const saveCap = form.handleSubmit(async (values) => {
    const result = await updateProject(values);
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, 'Cap changed');
    onClose();
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Change cap"
      confirmLabel="Save cap"
      onConfirm={() => saveCap()}
      errorMessage={form.formState.errors.root?.message}
    >
      {budget && <SpentBar budget={budget} />}
      <AmountField
        form={form}
        name="costCap"
        label="New cap"
        currency={project.currency}
        hint="It must cover what is already spent."
        onSubmitEditing={() => saveCap()}
        className="mt-1"
      />
    </ConfirmSheet>
  );
}
