import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { useIsWide } from '@/components/common/useIsWide';
import { getSubjectName } from '@/components/pages/approvals/approvalText';
import type { Approval } from '@/domain/api/approvals';
import { reasonSchema } from '@/domain/primitives';
import { TARGET_TYPE_LABELS, type TargetType } from '@/domain/statuses';
import { joinDetails } from '@/utils/formatText';

type CommonReason = { label: string; sentence: string };

const VISIT_REASONS: CommonReason[] = [
  { label: 'Blurry', sentence: 'The photos are blurry.' },
  { label: 'Wrong site', sentence: 'The photos show the wrong site.' },
  { label: 'Element not visible', sentence: 'The element is not visible in the photos.' },
  { label: 'Size mismatch', sentence: 'The size does not match.' },
];

const COMMON_REASONS: Record<TargetType, CommonReason[]> = {
  recce: VISIT_REASONS,
  deploy: VISIT_REASONS,
  design: [
    { label: 'Blurry', sentence: 'The artwork is blurry.' },
    { label: 'Wrong site', sentence: 'The artwork is for the wrong site.' },
    { label: 'Off brand', sentence: 'The artwork does not follow the brand guidelines.' },
    { label: 'Size mismatch', sentence: 'The artwork does not match the measured size.' },
  ],
  cost: [
    { label: 'Too high', sentence: 'The amount is higher than agreed.' },
    { label: 'Quote needed', sentence: 'Please attach a quote for this amount.' },
    { label: 'Duplicate', sentence: 'This cost was already submitted.' },
    { label: 'Wrong site', sentence: 'This cost is on the wrong site.' },
  ],
};

const formSchema = z.object({ comment: reasonSchema });

type RejectSheetProps = { approval: Approval; onReject: (comment: string) => void; onClose: () => void };

/** Mount it only while it is open, so that each rejection starts with an empty comment. */
export function RejectSheet({ approval, onReject, onClose }: RejectSheetProps) {
  const isWide = useIsWide();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { comment: '' } });
  const comment = useWatch({ control: form.control, name: 'comment' });
  const { isSubmitted } = useFormState({ control: form.control });
  const submitRejection = form.handleSubmit((values) => onReject(values.comment));

  function toggleSentence(sentence: string) {
    const nextComment = comment.includes(sentence) ? comment.replace(sentence, '') : `${comment} ${sentence}`;
    form.setValue('comment', nextComment.replace(/ {2,}/g, ' ').trim(), { shouldValidate: isSubmitted });
    if (isWide) form.setFocus('comment');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Reject this ${TARGET_TYPE_LABELS[approval.targetType].toLowerCase()}?`}
      subtitle={joinDetails(approval.storeId, getSubjectName(approval))}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} className="grow" />
          <Button label="Reject and notify" variant="destructive" onPress={submitRejection} className="shrink grow" />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-x-2">
        {COMMON_REASONS[approval.targetType].map(({ label, sentence }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={comment.includes(sentence)}
            onPress={() => toggleSentence(sentence)}
          />
        ))}
      </View>
      <FormTextField
        multiline
        form={form}
        name="comment"
        label="Comment"
        hint={`Tell ${approval.submittedByName} what to change.`}
        autoFocus={isWide}
        // react-native-web submits a multiline field on Enter only with this prop. It ignores submitBehavior.
        blurOnSubmit={isWide}
        onSubmitEditing={isWide ? () => submitRejection() : undefined}
      />
    </Sheet>
  );
}
