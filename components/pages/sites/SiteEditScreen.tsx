import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import type { SiteDetail } from '@/domain/api/sites';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { getChangedFields } from '@/utils/changedFields';
import { joinDetails } from '@/utils/formatText';

import { SiteFields } from './form/SiteFields';
import { siteFormSchema, toSiteFormValues, type SiteFormOutput, type SiteFormValues } from './form/siteFormSchema';
import { useSiteBreadcrumbs } from './useSiteBreadcrumbs';

export function SiteEditScreen({ site, outboxRef }: { site: SiteDetail; outboxRef?: string }) {
  const navigation = useAppNavigation();
  // Changes are measured from the site as it was opened, so that another user's later edit is not reverted.
  const [openedSite] = useState(site);
  const breadcrumbs = useSiteBreadcrumbs(site);
  const { submit } = useOutboxWrite('updateSite', outboxRef);
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: { ...toSiteFormValues(openedSite), ...useReopenedFormValues<Partial<SiteFormValues>>(outboxRef) },
  });
  useReopenedRefusal(form, outboxRef);

  async function saveChanges(values: SiteFormOutput) {
    const body = getChangedFields<SiteFormOutput>(openedSite, values);
    if (Object.keys(body).length === 0 && !outboxRef) return navigation.goBack();

    const result = await submit(
      { id: site.id, body },
      {
        title: joinDetails('Edit site', site.storeId),
        subtitle: site.name,
        siteId: site.id,
        formRoute: { name: 'SiteEdit', params: { siteId: site.id } },
        formValues: getChangedFields(toSiteFormValues(openedSite), form.getValues()),
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, 'Site saved');
    navigation.popTo('Site', { siteId: site.id });
  }

  return (
    <FormScreen
      form={form}
      title="Edit site"
      subtitle={joinDetails(site.storeId, site.name)}
      breadcrumbs={breadcrumbs}
      submitButton={{
        label: 'Save changes',
        disabledReason: getClosedReason(site.project),
        onPress: form.handleSubmit(saveChanges),
      }}
    >
      <SiteFields form={form} />
    </FormScreen>
  );
}
