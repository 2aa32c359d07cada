import {
  MISSING_PHOTO_MESSAGE,
  type DeployElementInput,
  type PhotoInput,
  type RecceElementInput,
  type VisitInput,
} from './api/visits';
import { type ElementSize, toElementSize } from './elements';
import { createFieldError, DomainError } from './errors';
import { toComparisonKey } from './text';
import { requireDeployElements, requireOutcome, requireRecceElements } from './visits';

type ElementRow = ElementSize & {
  id: string;
  position: number;
  type: string;
  typeKey: string;
  qty: number;
  notes: string;
};
type InstallationRow = { elementId: string; installDate?: string; notInstalledReason?: string; remarks: string };
type ElementPhoto = PhotoInput & { elementId: string | null };
type PhotoRow = ElementPhoto & { fileId: string; position: number };

/** The rows that are stored with a visit. */
export type Evidence<Photo = PhotoRow> = { elements: ElementRow[]; installations: InstallationRow[]; photos: Photo[] };

export type EvidenceReferences = { approvedElementIds: string[]; fileIdsByPhotoRef: Record<string, string> };

export const NO_EVIDENCE: Evidence = { elements: [], installations: [], photos: [] };

export function listPhotoRefs({ elements = [], outcome }: VisitInput): string[] {
  return [...elements, outcome].flatMap((part) => part?.photos ?? []).map((photo) => photo.photoRef);
}

function attachPhotos(photos: PhotoInput[], elementId: string | null): ElementPhoto[] {
  return photos.map((photo) => ({ ...photo, elementId }));
}

function buildRecceEvidence(inputs: RecceElementInput[], createId: () => string): Evidence<ElementPhoto> {
  const elements = inputs.map((input) => ({ ...input, id: createId() }));
  return {
    elements: elements.map((element, position) => {
      const { id, type, qty, notes } = element;
      return { id, position, type, typeKey: toComparisonKey(type), qty, notes, ...toElementSize(element) };
    }),
    installations: [],
    photos: elements.flatMap(({ id, photos }) => attachPhotos(photos, id)),
  };
}

function buildDeployEvidence(inputs: DeployElementInput[]): Evidence<ElementPhoto> {
  return {
    elements: [],
    installations: inputs.map(({ photos, ...installation }) => installation),
    photos: inputs.flatMap(({ elementId, photos }) => attachPhotos(photos, elementId)),
  };
}

function assertElementsHavePhotos({ elements = [] }: VisitInput): void {
  const index = elements.findIndex((element) => element.photos.length === 0);
  if (index !== -1) throw createFieldError(`elements.${index}.photos`, MISSING_PHOTO_MESSAGE);
}

function parseEvidence(
  input: VisitInput,
  approvedElementIds: string[],
  createId: () => string,
): Evidence<ElementPhoto> {
  if (input.outcome) return { ...NO_EVIDENCE, photos: attachPhotos(requireOutcome(input).photos, null) };
  if (input.kind === 'recce') return buildRecceEvidence(requireRecceElements(input), createId);
  return buildDeployEvidence(requireDeployElements(input, approvedElementIds));
}

/** Checks the elements or the outcome of `input`, and resolves each `photoRef` to its file. */
export function buildEvidence(input: VisitInput, references: EvidenceReferences, createId: () => string): Evidence {
  assertElementsHavePhotos(input);
  const evidence = parseEvidence(input, references.approvedElementIds, createId);
  const photos = evidence.photos.map((photo, position) => {
    const fileId = references.fileIdsByPhotoRef[photo.photoRef];
    if (!fileId) throw new DomainError('photo_missing', 'A photo has not reached the server. Send the visit again.');
    return { ...photo, fileId, position };
  });
  return { ...evidence, photos };
}
