import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { useSiteBreadcrumbs } from '@/components/pages/sites/useSiteBreadcrumbs';
import { designInputSchema } from '@/domain/api/designs';
import type { SiteDetail } from '@/domain/api/sites';
import { getDesignRefusal, hasPendingDesign, PENDING_DESIGN_MESSAGE } from '@/domain/designs';
import { formatElementSummary } from '@/domain/elements';
import { toApiError } from '@/services/api/apiError';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useDevice } from '@/services/device/context';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { joinDetails } from '@/utils/formatText';

import { type Artwork, ArtworkField } from './ArtworkField';
import { WHOLE_SITE_LABEL } from './designText';

const WHOLE_SITE_TARGET = 'site';

const formSchema = z.object({
  artwork: z.custom<Artwork | null>().pipe(z.custom<Artwork>(Boolean, 'Choose the artwork to upload')),
  /** An element's ID, or WHOLE_SITE_TARGET. */
  target: z.string(),
  notes: designInputSchema.shape.notes,
});

function getDisabledReason(site: SiteDetail, elementId: string | null): string | null {
  const designRefusal = hasPendingDesign(site.designs, elementId) ? PENDING_DESIGN_MESSAGE : getDesignRefusal(site);
  return getClosedReason(site.project) ?? designRefusal;
}

/** One line for each element that the artwork has to fit. */
function describeSizes({ elements }: SiteDetail, elementId: string | null): string {
  return elements
    .filter(({ id }) => elementId === null || id === elementId)
    .map((element) => joinDetails(element.type, formatElementSummary(element)))
    .join('\n');
}

type DesignUploadScreenProps = { site: SiteDetail; initialElementId?: string; outboxRef?: string };

export function DesignUploadScreen({ site, initialElementId, outboxRef }: DesignUploadScreenProps) {
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const breadcrumbs = useSiteBreadcrumbs(site);
  const { submit } = useOutboxWrite('submitDesign', outboxRef);
  const reopenedValues = useReopenedFormValues<z.input<typeof formSchema>>(outboxRef);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: reopenedValues ?? { artwork: null, target: initialElementId ?? WHOLE_SITE_TARGET, notes: '' },
  });
  useReopenedRefusal(form, outboxRef);

  const target = useWatch({ control: form.control, name: 'target' });
  const elementId = target === WHOLE_SITE_TARGET ? null : target;
  const previousDesign = site.designs.find((design) => design.elementId === elementId);
  const targetOptions = [
    { value: WHOLE_SITE_TARGET, label: WHOLE_SITE_LABEL },
    ...site.elements.map((element) => ({
      value: element.id,
      label: element.type,
      description: formatElementSummary(element),
    })),
  ];

  function reportStorageFailure(error: unknown): undefined {
    form.setError('artwork', { message: toApiError(error).message });
  }

  async function submitDesign({ artwork, notes }: z.output<typeof formSchema>) {
    const storedFile = artwork.storedFile ?? (await files.saveFile(artwork).catch(reportStorageFailure));
    if (!storedFile) return;
    form.setValue('artwork', { ...artwork, storedFile });

    const result = await submit(
      { id: site.id, body: { documentRef: storedFile.fileRef, elementId, notes } },
      {
        title: joinDetails('Design', site.storeId),
        subtitle: site.name,
        siteId: site.id,
        documents: [storedFile],
        formRoute: { name: 'DesignUpload', params: { siteId: site.id } },
        formValues: form.getValues(),
      },
    );
    if (result.status === 'refused') {
      applyFieldErrors(form, result.error, { documentRef: 'artwork', elementId: 'target' });
      return;
    }
    showWriteToast(result, 'Design submitted for approval');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title="Upload design"
      subtitle={joinDetails(site.storeId, site.name)}
      breadcrumbs={breadcrumbs}
      submitButton={{
        label: 'Submit for approval',
        disabledReason: getDisabledReason(site, elementId),
        onPress: form.handleSubmit(submitDesign),
      }}
    >
      <FormSelectField
        form={form}
        name="target"
        label="Design for"
        options={targetOptions}
        hint={describeSizes(site, elementId)}
      />
      {previousDesign?.status === 'rejected' && (
        <Notice
          tone="red"
          title={`Version ${previousDesign.version} was rejected`}
          message={`“${previousDesign.comment}”`}
        />
      )}
      <Controller
        control={form.control}
        name="artwork"
        render={({ field, fieldState }) => (
          <ArtworkField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField multiline form={form} name="notes" label="Notes (optional)" />
    </FormScreen>
  );
}
