import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useDisclosure } from '@/components/common/useDisclosure';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { LIMITS } from '@/domain/limits';
import { createDraftElement } from '@/services/visits/initialDraft';
import type { DraftElement } from '@/services/visits/visitDraft';

import { RecceElementCard } from './RecceElementCard';

export function RecceElementList() {
  const { form, capture, expansion, expandElement } = useVisitForm();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'elements' });
  const removalSheet = useDisclosure();
  const isFull = fields.length >= LIMITS.elementsPerRecce;
  const getElement = (index: number) => form.getValues(`elements.${index}`);

  function appendElement(element: DraftElement) {
    append(element, { shouldFocus: false });
    expandElement(fields.length);
  }

  function removeExpandedElement() {
    const { photos } = getElement(expansion.index);
    removalSheet.close();
    remove(expansion.index);
    expandElement(-1);
    capture.deletePhotoFiles(photos);
  }

  function requestRemoval() {
    const { type, photos } = getElement(expansion.index);
    if (type || photos.length > 0) removalSheet.open();
    else removeExpandedElement();
  }

  return (
    <>
      {fields.map((field, index) => (
        <RecceElementCard
          key={field.id}
          index={index}
          onDuplicate={isFull ? undefined : () => appendElement({ ...getElement(index), photos: [] })}
          onRemove={fields.length > 1 ? requestRemoval : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label="Add element"
        disabledReason={isFull ? `A recce holds at most ${LIMITS.elementsPerRecce} elements.` : null}
        onPress={() => appendElement(createDraftElement(getElement(fields.length - 1).unit))}
      />
      <ConfirmSheet
        isDestructive
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={`Remove element ${expansion.index + 1}?`}
        message="Its size, notes and photos will be removed from this recce."
        confirmLabel="Remove element"
        onConfirm={removeExpandedElement}
      />
    </>
  );
}
