import { useReopenedRefusal } from '@/services/outbox/useReopenedRefusal';
import { getClosedReason } from '@/components/pages/projects/disabledReasons';
import { useSiteBreadcrumbs } from '@/components/pages/sites/useSiteBreadcrumbs';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { DocumentField } from '@/components/common/DocumentField';
import { FormSelectField, FormTextField } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { PhotoImage } from '@/components/common/PhotoImage';
import { QueryView } from '@/components/common/QueryView';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { designInputSchema } from '@/domain/api/designs';
import type { SiteDetail } from '@/domain/api/sites';
import { ARTWORK_CONTENT_TYPES } from '@/domain/contentTypes';
import { isImageArtwork, getDesignRefusal, hasPendingDesign, PENDING_DESIGN_MESSAGE } from '@/domain/designs';
import { formatElementSummary } from '@/domain/elements';
import { toApiError } from '@/services/api/apiError';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useDevice } from '@/services/device/context';
import type { LocalFile, PickedDocument } from '@/services/device/types';
import { useReopenedFormValues } from '@/services/outbox/hooks';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { useSite } from '@/services/sites/useSite';
import { joinDetails } from '@/utils/formatText';

import { WHOLE_SITE_LABEL } from './designText';

const TITLE = 'Upload design';
const WHOLE_SITE_TARGET = 'site';

const PREVIEW_STYLE = { aspectRatio: 16 / 9 };

/** The first attempt to submit moves the picked file to `storedFile`, which later attempts reuse. */
type Artwork = PickedDocument & { storedFile?: LocalFile };

const formSchema = z.object({
  artwork: z.custom<Artwork | null>().pipe(z.custom<Artwork>(Boolean, 'Choose the artwork to upload')),
  /** An element's ID, or WHOLE_SITE_TARGET. */
  target: z.string(),
  notes: designInputSchema.shape.notes,
});

export type DesignUploadParams = { siteId: string; elementId?: string; outboxRef?: string };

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

function ArtworkPreview({ artwork: { uri, storedFile } }: { artwork: Artwork }) {
  return (
    <Card>
      {storedFile ? (
        <PhotoImage photo={{ file: storedFile }} contentFit="contain" className="aspect-video w-full" />
      ) : (
        <Image source={{ uri }} contentFit="contain" accessibilityLabel="Chosen artwork" style={PREVIEW_STYLE} />
      )}
    </Card>
  );
}

function DesignForm({ site, params }: { site: SiteDetail; params: DesignUploadParams }) {
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const breadcrumbs = useSiteBreadcrumbs(site);
  const { submit } = useOutboxWrite('submitDesign', params.outboxRef);
  const reopenedValues = useReopenedFormValues<z.input<typeof formSchema>>(params.outboxRef);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: reopenedValues ?? { artwork: null, target: params.elementId ?? WHOLE_SITE_TARGET, notes: '' },
  });
  useReopenedRefusal(form, params.outboxRef);

  const [target, chosenArtwork] = useWatch({ control: form.control, name: ['target', 'artwork'] });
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
      title={TITLE}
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
          <DocumentField
            ref={field.ref}
            label="Choose artwork"
            mimeTypes={ARTWORK_CONTENT_TYPES}
            typeDescription="Image or PDF"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {chosenArtwork && isImageArtwork({ contentType: chosenArtwork.mimeType }) && (
        <ArtworkPreview artwork={chosenArtwork} />
      )}
      <FormTextField multiline form={form} name="notes" label="Notes (optional)" />
    </FormScreen>
  );
}

export function DesignUploadScreen(params: DesignUploadParams) {
  const result = useSite(params.siteId);
  if (result.data) return <DesignForm site={result.data} params={params} />;
  return (
    <Screen isNarrow title={TITLE}>
      <QueryView result={result} />
    </Screen>
  );
}
