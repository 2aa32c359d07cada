import { Card } from '@/components/common/Card';
import { FormChipsField, FormTextField } from '@/components/common/FormFields';
import { Text } from '@/components/common/Text';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { OUTCOME_LABELS, outcomeTypeSchema } from '@/domain/statuses';

import { PhotoField } from './PhotoField';

const OUTCOME_OPTIONS = outcomeTypeSchema.options.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

export function OutcomeFields() {
  const { form } = useVisitForm();
  return (
    <>
      <Card>
        <FormChipsField form={form} name="outcome.type" label="What happened?" options={OUTCOME_OPTIONS} />
        <FormTextField
          multiline
          form={form}
          name="outcome.note"
          label="Note"
          placeholder="Who you spoke to, or when to come back"
        />
        <PhotoField name="outcome.photos" label="Photos" />
      </Card>
      <Text variant="caption" className="px-4 text-center">
        The project team will be told, and the site stays open for another visit.
      </Text>
    </>
  );
}
