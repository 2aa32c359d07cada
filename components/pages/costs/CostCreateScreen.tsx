import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { DocumentField } from '@/components/common/DocumentField';
import { FormChipsField, FormTextField } from '@/components/common/FormFields';
import { LabelledValue } from '@/components/common/LabelledValue';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { CapProgressBar } from '@/components/pages/projects/blocks/SpentBar';
import { getInactiveReason } from '@/components/pages/projects/disabledReasons';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import { costInputSchema } from '@/domain/api/costs';
import type { Project } from '@/domain/api/projects';
import { type Budget, getBudget, getCapRefusal, getRemainingAmount } from '@/domain/cap';
import { DOCUMENT_CONTENT_TYPES } from '@/domain/contentTypes';
import { createTypedAmountSchema } from '@/domain/money';
import { isTransientError } from '@/services/api/apiError';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useServerSite } from '@/services/api/sites';
import { useCostSubmission } from '@/services/api/useCostSubmission';
import { useIsOnline } from '@/services/connection/hooks';
import { useDevice } from '@/services/device/context';
import type { PickedDocument } from '@/services/device/types';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';

import { AmountField } from './blocks/AmountField';
import { CATEGORY_OPTIONS } from './costOptions';

function createCostFormSchema(currency: string) {
  return costInputSchema
    .pick({ category: true, description: true })
    .extend({ amount: createTypedAmountSchema(currency), quote: z.custom<PickedDocument | null>() });
}

function BudgetCard({ budget }: { budget: Budget }) {
  return (
    <Card>
      <View className="flex-row gap-3">
        <LabelledValue label="Spent" value={formatMoney(budget.committedCost, budget.currency)} className="flex-1" />
        <LabelledValue
          label="Left under cap"
          value={formatMoney(getRemainingAmount(budget), budget.currency)}
          className="flex-1"
        />
      </View>
      <CapProgressBar budget={budget} />
    </Card>
  );
}

export function CostCreateScreen({ project, siteId }: { project: Project; siteId?: string }) {
  const navigation = useAppNavigation();
  const device = useDevice();
  const isOnline = useIsOnline();
  const breadcrumb = useProjectBreadcrumb(project);
  const site = useServerSite(siteId ? { id: siteId } : null).data;
  const submitCost = useCostSubmission();
  const form = useForm({
    resolver: zodResolver(createCostFormSchema(project.currency)),
    defaultValues: { amount: '', description: '', quote: null },
  });
  const { field: quoteField } = useController({ control: form.control, name: 'quote' });
  // After a lost response the project's figures may already include this cost, so only the server can judge the retry.
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  const budget = getBudget(project);
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = createTypedAmountSchema(project.currency).safeParse(amountText).data;
  const canCheckCap = !isOutcomeUnknown && !form.formState.isSubmitting;
  const capRefusal = canCheckCap && budget && amount ? getCapRefusal(budget, amount) : null;
  const siteLabel = site && joinDetails(site.storeId, site.name);

  const saveCost = form.handleSubmit(async ({ quote, ...fields }) => {
    const result = await submitCost({ ...fields, projectId: project.id, siteId }, quote);
    device.playHaptic(result.status === 'sent' ? 'success' : 'error');
    if (result.status === 'refused') {
      if (isTransientError(result.error)) setIsOutcomeUnknown(true);
      return applyFieldErrors(form, result.error);
    }
    showToast('Cost submitted for approval');
    navigation.goBack();
  });

  return (
    <FormScreen
      form={form}
      title="Add cost"
      subtitle={siteLabel ?? project.name}
      breadcrumbs={siteLabel ? [breadcrumb, { label: siteLabel }] : [breadcrumb]}
      submitButton={{
        label: 'Submit for approval',
        onPress: saveCost,
        isDisabled: capRefusal !== null,
        disabledReason: getInactiveReason(project),
      }}
    >
      {!isOnline && (
        <Notice
          tone="amber"
          icon="offline"
          title="Adding a cost needs a connection"
          message="Each cost is checked against the project’s cap as it is sent."
        />
      )}
      {budget && <BudgetCard budget={budget} />}
      <FormChipsField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <AmountField form={form} name="amount" label="Amount" currency={project.currency} error={capRefusal} />
      <FormTextField form={form} name="description" label="Description" />
      <DocumentField
        label="Attach a quote (optional)"
        mimeTypes={DOCUMENT_CONTENT_TYPES}
        typeDescription="PDF, image, Excel or Word"
        value={quoteField.value}
        onChange={quoteField.onChange}
      />
    </FormScreen>
  );
}
