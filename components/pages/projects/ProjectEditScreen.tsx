import { useState } from 'react';

import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Project } from '@/domain/api/projects';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useHasRight } from '@/services/session/hooks';
import { getChangedFields } from '@/utils/changedFields';

import { ProjectFields } from './blocks/ProjectFields';
import { getClosedReason } from './disabledReasons';
import { type ProjectFormValues, useProjectForm } from './projectForm';
import { useProjectBreadcrumb } from './useProjectBreadcrumb';
import { useProjectUpdate } from './useProjectUpdate';

function toFormValues(project: Project): ProjectFormValues {
  const { name, client, startDate, endDate, currency, requiresDesignApproval } = project;
  const costCap = project.costCap ?? '';
  return { name, client, startDate, endDate, currency, costCap, requiresDesignApproval, rateCardSourceProjectId: '' };
}

export function ProjectEditScreen({ project, outboxRef }: { project: Project; outboxRef?: string }) {
  const navigation = useAppNavigation();
  const breadcrumb = useProjectBreadcrumb(project);
  const canEditBudget = useHasRight('budget.edit');
  // Fixed at opening, so that saving does not undo a change that someone else makes meanwhile.
  const [initialValues] = useState(() => toFormValues(project));
  const form = useProjectForm(initialValues, outboxRef);
  const updateProject = useProjectUpdate(project, outboxRef);

  async function saveProject(values: ProjectFormValues) {
    const result = await updateProject(getChangedFields(initialValues, values));
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, 'Project saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title="Edit project"
      subtitle={project.name}
      breadcrumbs={[breadcrumb]}
      submitButton={{
        label: 'Save changes',
        onPress: form.handleSubmit(saveProject),
        disabledReason: getClosedReason(project),
      }}
    >
      <ProjectFields
        form={form}
        capDisabledReason={canEditBudget ? undefined : 'Your role cannot change the cap.'}
        currencyDisabledReason={project.hasCosts ? 'The currency is fixed once a project has a cost.' : undefined}
      />
    </FormScreen>
  );
}
