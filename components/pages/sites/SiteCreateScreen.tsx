import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { OwnMembership } from '@/domain/api/account';
import { getOwnVendorIds } from '@/domain/grants';
import { hasAnyRight, hasRight, VISIT_RIGHTS } from '@/domain/rights';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useProject } from '@/services/api/projects';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { useMember } from '@/services/session/hooks';
import { useOfflineProjects } from '@/services/sites/localSites';
import { joinDetails } from '@/utils/formatText';

import { AssignmentFields, SiteFields } from './form/SiteFields';
import { siteFormSchema, toSiteFormValues, type SiteFormOutput, type SiteFormValues } from './form/siteFormSchema';

export type SiteCreateParams = { projectId: string; storeId?: string; outboxRef?: string };

/** Keeps the new site within the member's scope. Field staff who cannot assign sites get it as their own work. */
function buildDefaultValues(member: OwnMembership, storeId?: string): SiteFormValues {
  const isFieldStaff = hasAnyRight(member, Object.values(VISIT_RIGHTS)) && !hasRight(member, 'site.assign');
  const hasOneRegion = member.scopeType === 'region' && member.scopeIds.length === 1;
  return toSiteFormValues({
    storeId,
    region: hasOneRegion ? member.scopeIds[0] : '',
    assigneeId: isFieldStaff ? member.userId : null,
    vendorId: getOwnVendorIds(member)?.[0],
  });
}

export function SiteCreateScreen({ projectId, storeId, outboxRef }: SiteCreateParams) {
  const navigation = useAppNavigation();
  const member = useMember();
  const downloadedProject = useOfflineProjects().find(({ id }) => id === projectId);
  const project = useProject({ id: projectId }).data ?? downloadedProject;
  const breadcrumb = useProjectBreadcrumb({ id: projectId, name: project?.name ?? 'Project' });
  const { submit } = useOutboxWrite('createSite', outboxRef);
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: useReopenedFormValues<SiteFormValues>(outboxRef) ?? buildDefaultValues(member, storeId),
  });
  useReopenedRefusal(form, outboxRef);

  async function saveSite(body: SiteFormOutput) {
    const result = await submit(
      { id: projectId, body },
      {
        title: joinDetails('Add site', body.storeId),
        subtitle: body.name,
        formRoute: { name: 'SiteCreate', params: { projectId } },
        formValues: form.getValues(),
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, 'Site added');
    navigation.replace('Site', { siteId: result.clientRef });
  }

  return (
    <FormScreen
      form={form}
      title="Add site"
      subtitle={project?.name}
      breadcrumbs={[breadcrumb]}
      submitButton={{
        label: 'Save site',
        disabledReason: project && getClosedReason(project),
        onPress: form.handleSubmit(saveSite),
      }}
    >
      <SiteFields form={form} />
      {hasRight(member, 'site.assign') && <AssignmentFields form={form} projectId={projectId} />}
    </FormScreen>
  );
}
