import { createContext, use } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { SiteDetail } from '@/domain/api/sites';
import type { VisitBody } from '@/services/visits/draftValidation';
import type { VisitDraft, VisitFormId } from '@/services/visits/visitDraft';

import type { PhotoCapture } from './usePhotoCapture';

export type DraftForm = UseFormReturn<VisitDraft, unknown, VisitBody>;

/** The one element that is open for editing. An `index` of -1 collapses all. */
export type Expansion = { index: number; scrollsIntoView: boolean };

type VisitFormState = {
  formId: VisitFormId;
  site: SiteDetail;
  form: DraftForm;
  capture: PhotoCapture;
  expansion: Expansion;
  expandElement: (index: number) => void;
};

export const VisitFormContext = createContext<VisitFormState | null>(null);

export function useVisitForm(): VisitFormState {
  const state = use(VisitFormContext);
  if (!state) throw new Error('useVisitForm must be called inside a VisitFormContext provider');
  return state;
}
