import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type FieldPath, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/toasts';
import { useDisclosure } from '@/components/common/useDisclosure';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import type { SiteDetail } from '@/domain/api/sites';
import { useStorageOwner } from '@/services/session/hooks';
import { createVisitBodySchema, findIncompleteIndex, type VisitBody } from '@/services/visits/draftValidation';
import { buildInitialDraft, type SavedFormState } from '@/services/visits/initialDraft';
import { copyCheckInToOutcome } from '@/services/visits/outcomeCheckIn';
import { getDraftKey, type VisitDraft, type VisitFormId } from '@/services/visits/visitDraft';
import { joinDetails } from '@/utils/formatText';

import { CheckInSection } from './blocks/CheckInSection';
import { DiscardDraftSheet } from './blocks/DiscardDraftSheet';
import { InstallationList } from './blocks/InstallationList';
import { OutcomeFields } from './blocks/OutcomeFields';
import { RecceElementList } from './blocks/RecceElementList';
import { VisitNotices } from './blocks/VisitNotices';
import { useDraftAutosave } from './useDraftAutosave';
import { usePhotoCapture } from './usePhotoCapture';
import { useVisitSubmission } from './useVisitSubmission';
import { type Expansion, VisitFormContext } from './visitFormContext';
import { getFormTitle } from './visitLabels';

const ELEMENT_LISTS = { recce: RecceElementList, deploy: InstallationList };

type VisitFormProps = {
  formId: VisitFormId;
  site: SiteDetail;
  savedState: SavedFormState;
  /** Why the visit cannot be submitted at present. */
  refusal: string | null;
  /** Called when the server refuses the visit, which suggests that `site` is out of date. */
  onRefusal: () => void;
};

export function VisitForm({ formId, site, savedState, refusal, onRefusal }: VisitFormProps) {
  const { siteId, kind, isOutcome } = formId;
  const navigation = useAppNavigation();
  const owner = useStorageOwner();
  const [initialDraft] = useState(() => buildInitialDraft(formId, site, owner.userId, savedState));
  const form = useForm<VisitDraft, unknown, VisitBody>({
    defaultValues: initialDraft,
    resolver: (draft, ...rest) => zodResolver(createVisitBodySchema(site, kind, draft))(draft, ...rest),
    shouldFocusError: false,
  });
  const autosave = useDraftAutosave(form, getDraftKey(formId), savedState.savedDraft !== null);
  const submitVisit = useVisitSubmission(formId, site, form, onRefusal);
  const discardSheet = useDisclosure();
  const [expansion, setExpansion] = useState<Expansion>(() => ({
    index: Math.max(0, findIncompleteIndex(initialDraft)),
    scrollsIntoView: false,
  }));
  const expandElement = (index: number) => setExpansion({ index, scrollsIntoView: true });
  const capture = usePhotoCapture(formId, form, { saveValues: autosave.saveValues, expandElement });
  const [focusRequest, setFocusRequest] = useState<{ name: FieldPath<VisitDraft> }>();
  const { isSubmitting } = form.formState;

  // The field can take focus only after its element has been expanded.
  useEffect(() => {
    if (focusRequest) form.setFocus(focusRequest.name);
  }, [form, focusRequest]);

  function showFirstError() {
    const draft = form.getValues();
    const path = createVisitBodySchema(site, kind, draft).safeParse(draft).error?.issues[0]?.path ?? [];
    if (typeof path[1] === 'number') setExpansion({ index: path[1], scrollsIntoView: false });
    setFocusRequest({ name: path.join('.') as FieldPath<VisitDraft> });
  }

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit(submitVisit, showFirstError)();
  }

  async function saveAndClose() {
    if (!(await autosave.saveValues())) return;
    showToast('Draft saved on this device');
    navigation.goBack();
  }

  async function openOutcomeForm() {
    // If the copy fails, the outcome form asks for a new check-in.
    await Promise.allSettled([copyCheckInToOutcome(owner, site, kind, form.getValues())]);
    navigation.navigate('VisitOutcome', { siteId, kind });
  }

  const title = getFormTitle(formId);
  const draftStatus = autosave.errorMessage ? 'Not saved' : autosave.isSaved && 'Draft saved';
  const isBusy = isSubmitting || capture.isBusy;
  const outcomeAction =
    !isOutcome &&
    !refusal &&
    ({ label: 'Can’t complete this visit', icon: 'prohibited', onPress: openOutcomeForm } as const);
  const discardAction = {
    label: 'Discard draft',
    icon: 'delete',
    isDestructive: true,
    onPress: discardSheet.open,
  } as const;
  const Fields = isOutcome ? OutcomeFields : ELEMENT_LISTS[kind];

  return (
    <VisitFormContext value={{ formId, site, form, capture, expansion, expandElement }}>
      <FormScreen
        form={form}
        title={title}
        subtitle={joinDetails(site.storeId, draftStatus || site.name)}
        breadcrumbs={[
          { label: joinDetails(site.storeId, site.name), onPress: () => navigation.popTo('Site', { siteId }) },
        ]}
        badge={draftStatus && <Badge label={draftStatus} tone={autosave.errorMessage ? 'red' : 'navy'} />}
        menuActions={isBusy ? [] : [outcomeAction, autosave.isSaved && discardAction]}
        hasUnsavedChanges={Boolean(autosave.errorMessage) && !discardSheet.isOpen}
        errorMessage={autosave.errorMessage}
        secondaryButton={{ label: 'Save draft', onPress: saveAndClose }}
        submitButton={{
          label: isOutcome ? 'Submit outcome' : `Submit ${title.toLowerCase()}`,
          isDisabled: capture.isBusy,
          disabledReason: isSubmitting ? null : refusal,
          onPress: submitForm,
        }}
      >
        <View className="gap-3 wide:gap-4" style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}>
          <VisitNotices />
          <CheckInSection />
          <Fields />
          {outcomeAction && <Button {...outcomeAction} variant="ghost" size="small" />}
        </View>
      </FormScreen>
      <DiscardDraftSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} />
    </VisitFormContext>
  );
}
