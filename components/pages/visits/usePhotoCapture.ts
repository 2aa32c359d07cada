import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '@/components/common/toasts';
import { LIMITS } from '@/domain/limits';
import { useDevice } from '@/services/device/context';
import { storePhoto } from '@/services/device/photoCapture';
import type { PickedImage } from '@/services/device/types';
import { deleteUnqueuedFiles } from '@/services/outbox/actions';
import { useAppDispatch } from '@/services/redux/hooks';
import { useStorageOwner } from '@/services/session/hooks';
import {
  deletePhotoRequest,
  type PhotoRequest,
  readPhotoRequest,
  savePhotoRequest,
} from '@/services/visits/photoRequest';
import { type DraftPhoto, getDraftKey, listLocalFiles, type VisitFormId } from '@/services/visits/visitDraft';

import type { DraftForm } from './visitFormContext';

const PHOTO_ERROR_MESSAGE = 'A photo could not be added. Choose another, or free some storage space.';

type PhotoTarget = Omit<PhotoRequest, 'formId'>;

type FormActions = { saveValues: () => Promise<unknown>; expandElement: (index: number) => void };

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

/** Adds camera and gallery photos to the form's photo fields, one request at a time. */
export function usePhotoCapture(formId: VisitFormId, form: DraftForm, { saveValues, expandElement }: FormActions) {
  const device = useDevice();
  const owner = useStorageOwner();
  const dispatch = useAppDispatch();
  const [activeTarget, setActiveTarget] = useState<PhotoTarget | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function appendImage({ fieldName, source }: PhotoTarget, image: PickedImage) {
    const photo = await storePhoto(device, image);
    const photos = [...form.getValues(fieldName), { ...photo, photoRef: photo.file.fileRef, source }];
    form.setValue(fieldName, photos, { shouldValidate: true });
    // Autosave has stopped if the user left the form while the photo was being compressed.
    await saveValues();
  }

  async function runRequest(target: PhotoTarget, getImages: () => Promise<PickedImage[]>) {
    setActiveTarget(target);
    try {
      const images = await getImages().finally(() => deletePhotoRequest(owner));
      const remainingCount = getRemainingCount(target);
      if (images.length > remainingCount) {
        showToast(`Only the first ${LIMITS.photosPerElement} photos are kept.`, 'info');
      }
      // One at a time, because several decoded photos can exhaust a phone's memory.
      for (const image of images.slice(0, remainingCount)) {
        await appendImage(target, image).catch(() => showToast(PHOTO_ERROR_MESSAGE, 'error'));
      }
    } catch {
      showToast(PHOTO_ERROR_MESSAGE, 'error');
    }
    setActiveTarget(null);
  }

  function getRemainingCount({ fieldName }: PhotoTarget): number {
    return LIMITS.photosPerElement - form.getValues(fieldName).length;
  }

  async function launchPicker(target: PhotoTarget): Promise<PickedImage[]> {
    if (target.source === 'camera') {
      const isDenied = (await device.images.requestCameraPermission()) !== 'granted';
      setIsCameraDenied(isDenied);
      if (isDenied) return [];
    }
    await savePhotoRequest(owner, { ...target, formId });
    return target.source === 'camera'
      ? device.images.launchCamera()
      : device.images.launchGallery(getRemainingCount(target));
  }

  const resumeRequest = useEffectEvent((request: PhotoRequest | null) => {
    if (!request || getDraftKey(request.formId) !== getDraftKey(formId)) return;
    if (!formId.isOutcome) expandElement(Number(request.fieldName.split('.')[1]));
    void runRequest(request, device.images.getPendingImages);
  });
  useEffect(() => {
    void readPhotoRequest(owner).then(resumeRequest);
  }, [owner]);

  /** Keeps the files of a failed outbox item, which the user may still retry unchanged. */
  function deletePhotoFiles(photos: readonly DraftPhoto[]) {
    void dispatch(deleteUnqueuedFiles(owner.userId, listLocalFiles(photos)));
  }

  return {
    activeTarget,
    isBusy: activeTarget !== null,
    isCameraDenied,
    addPhotos: (target: PhotoTarget) => runRequest(target, () => launchPicker(target)),
    deletePhotoFiles,
  };
}
