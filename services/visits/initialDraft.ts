import type { SiteDetail } from '@/domain/api/sites';
import type { Photo, SiteElement, Submission } from '@/domain/api/visits';
import { type ElementSize, splitFeetAndInches, toInches } from '@/domain/elements';
import { formatCalendarDate } from '@/utils/formatDate';

import {
  draftCheckInSchema,
  type DraftElement,
  type DraftInstallation,
  type DraftPhoto,
  type ImperialLength,
  type SizeUnit,
  type VisitDraft,
  type VisitFormId,
} from './visitDraft';

const EMPTY_DRAFT: VisitDraft = { checkIn: null, distanceReason: '', elements: [], installations: [], outcome: null };
export const EMPTY_OUTCOME_DRAFT: VisitDraft = { ...EMPTY_DRAFT, outcome: { type: null, note: '', photos: [] } };

export function createDraftElement(unit: SizeUnit): DraftElement {
  return {
    type: '',
    unit,
    widthCm: '',
    heightCm: '',
    imperialWidth: { feet: '', inches: '' },
    imperialHeight: { feet: '', inches: '' },
    qty: '1',
    notes: '',
    photos: [],
  };
}

function toImperialLength(totalInches: number): ImperialLength {
  const { feet, inches } = splitFeetAndInches(totalInches);
  return { feet: String(feet), inches: String(inches) };
}

/** Returns the text of the size fields in both units. */
export function toSizeFields(size: ElementSize) {
  return {
    widthCm: String(size.widthCm),
    heightCm: String(size.heightCm),
    imperialWidth: toImperialLength(size.widthInches ?? toInches(size.widthCm)),
    imperialHeight: toImperialLength(size.heightInches ?? toInches(size.heightCm)),
  };
}

function toDraftPhoto({ photoRef, fileUrl, takenAt, point, source }: Photo): DraftPhoto {
  return { photoRef, fileUrl, takenAt, point, source };
}

function toDraftElement(element: SiteElement): DraftElement {
  return {
    ...toSizeFields(element),
    type: element.type,
    unit: element.widthInches === null ? 'metric' : 'imperial',
    qty: String(element.qty),
    notes: element.notes,
    photos: element.photos.map(toDraftPhoto),
  };
}

function toDraftInstallation(elementId: string, deployment: Submission | null): DraftInstallation {
  const installation = deployment?.installations.find((candidate) => candidate.elementId === elementId);
  return {
    elementId,
    status: installation?.notInstalledReason ? 'not_installed' : 'installed',
    installDate: installation?.installDate ?? formatCalendarDate(new Date()),
    notInstalledReason: installation?.notInstalledReason ?? '',
    remarks: installation?.remarks ?? '',
    photos: installation?.photos.map(toDraftPhoto) ?? [],
  };
}

/** Returns one entry for each of the site's elements, which may have changed since `draft` was saved. */
export function buildInstallations(site: SiteDetail, draft: VisitDraft | null): DraftInstallation[] {
  return site.elements.map(
    ({ id }) =>
      draft?.installations.find(({ elementId }) => elementId === id) ?? toDraftInstallation(id, site.deployment),
  );
}

/** A resubmission by the same user keeps the original check-in. */
function carryOverCheckIn(submission: Submission | null, userId: string): VisitDraft {
  if (submission?.userId !== userId) return EMPTY_DRAFT;
  return {
    ...EMPTY_DRAFT,
    checkIn: draftCheckInSchema.parse(submission),
    distanceReason: submission.distanceReason ?? '',
  };
}

export type SavedFormState = { savedDraft: VisitDraft | null; preferredUnit: SizeUnit };

/** Returns the values that a form opens with: `savedDraft`, or else the site's returned submission, or else blanks. */
export function buildInitialDraft(
  { kind, isOutcome }: VisitFormId,
  site: SiteDetail,
  userId: string,
  { savedDraft, preferredUnit }: SavedFormState,
): VisitDraft {
  if (isOutcome) return savedDraft ?? EMPTY_OUTCOME_DRAFT;

  if (kind === 'recce') {
    const elements = site.elements.length > 0 ? site.elements.map(toDraftElement) : [createDraftElement(preferredUnit)];
    return savedDraft ?? { ...carryOverCheckIn(site.recce, userId), elements };
  }

  return {
    ...(savedDraft ?? carryOverCheckIn(site.deployment, userId)),
    installations: buildInstallations(site, savedDraft),
  };
}
