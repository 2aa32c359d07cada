import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/common/FormFields';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useProjectList } from '@/services/api/projects';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useMember } from '@/services/session/hooks';
import { formatCalendarDate } from '@/utils/formatDate';

import { ProjectFields } from './blocks/ProjectFields';
import { type ProjectForm, type ProjectFormValues, useProjectForm } from './projectForm';

const DEFAULT_DURATION_MONTHS = 3;

type InitialStatus = 'active' | 'draft';

function buildDefaultValues(currency: string): ProjectFormValues {
  const today = new Date();
  return {
    name: '',
    client: '',
    startDate: formatCalendarDate(today),
    endDate: formatCalendarDate(addMonths(today, DEFAULT_DURATION_MONTHS)),
    currency,
    costCap: '',
    requiresDesignApproval: false,
    rateCardSourceProjectId: '',
  };
}

function RateCardSourceField({ form }: { form: ProjectForm }) {
  const projects = useProjectList({});
  const [currency, sourceProjectId] = useWatch({
    control: form.control,
    name: ['currency', 'rateCardSourceProjectId'],
  });
  if (!projects.data?.length) return null;

  const sourceCurrency = projects.data.find((project) => project.id === sourceProjectId)?.currency ?? currency;
  const copyOptions = projects.data.map(({ id, name, client }) => ({
    value: id,
    label: `Copy from ${name}`,
    description: client,
  }));
  return (
    <FormSelectField
      form={form}
      name="rateCardSourceProjectId"
      label="Rate card"
      options={[{ value: '', label: 'Usual element types', description: 'Add the rates later' }, ...copyOptions]}
      onEndReached={projects.fetchNextPage}
      hint={
        sourceCurrency === currency ? undefined : `That card is in ${sourceCurrency}, so only its types are copied.`
      }
    />
  );
}

export function ProjectCreateScreen({ outboxRef }: { outboxRef?: string }) {
  const navigation = useAppNavigation();
  const member = useMember();
  const form = useProjectForm(buildDefaultValues(member.orgCurrency), outboxRef);
  const { submit, isSubmitting } = useOutboxWrite('createProject', outboxRef);
  const [submittedStatus, setSubmittedStatus] = useState<InitialStatus>();

  async function createProject(values: ProjectFormValues, status: InitialStatus) {
    setSubmittedStatus(status);
    const result = await submit(
      { body: { ...values, status, rateCardSourceProjectId: values.rateCardSourceProjectId || undefined } },
      {
        title: 'New project',
        subtitle: values.name,
        formRoute: { name: 'ProjectCreate', params: {} },
        formValues: values,
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, status === 'draft' ? 'Draft saved' : 'Project created');
    navigation.popTo('Tabs', { screen: 'Projects', params: { status } });
  }

  function buildButton(label: string, status: InitialStatus) {
    return {
      label,
      onPress: form.handleSubmit((values) => createProject(values, status)),
      isLoading: isSubmitting && submittedStatus === status,
      isDisabled: isSubmitting && submittedStatus !== status,
    };
  }

  return (
    <FormScreen
      form={form}
      title="New project"
      submitButton={buildButton('Create project', 'active')}
      secondaryButton={buildButton('Save as draft', 'draft')}
    >
      <ProjectFields form={form} rateCardField={<RateCardSourceField form={form} />} />
    </FormScreen>
  );
}
