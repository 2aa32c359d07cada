import { useFieldArray, useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { showWriteToast } from '@/components/common/toasts';
import { FormScreen } from '@/components/layout/FormScreen';
import { useAppNavigation } from '@/components/layout/navigation';
import { useProjectBreadcrumb } from '@/components/pages/projects/useProjectBreadcrumb';
import type { Project } from '@/domain/api/projects';
import type { Rate } from '@/domain/api/rates';
import { LIMITS } from '@/domain/limits';
import { toComparisonKey } from '@/domain/text';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { useForecast } from '@/services/api/rates';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';

import { RateFields } from './blocks/RateFields';
import { type RateCardForm, useRateCardForm } from './rateCardForm';

type UnlistedTypesNoticeProps = { projectId: string; form: RateCardForm; onAdd: (types: string[]) => void };

/** Offers the element types that field executives typed in themselves. */
function UnlistedTypesNotice({ projectId, form, onAdd }: UnlistedTypesNoticeProps) {
  const missingRateTypes = useForecast({ id: projectId }).data?.missingRateTypes ?? [];
  const listedKeys = useWatch({ control: form.control, name: 'rates' }).map((rate) => toComparisonKey(rate.type));
  const unlistedTypes = missingRateTypes.filter((type) => !listedKeys.includes(toComparisonKey(type)));
  if (unlistedTypes.length === 0) return null;
  return (
    <Notice
      tone="amber"
      title="In approved recces, but not on this card"
      message={unlistedTypes.join(', ')}
      action={{ label: 'Add to the card', onPress: () => onAdd(unlistedTypes) }}
    />
  );
}

type RateCardEditorProps = { project: Project; rates: Rate[]; outboxRef?: string };

export function RateCardEditor({ project, rates, outboxRef }: RateCardEditorProps) {
  const navigation = useAppNavigation();
  const breadcrumb = useProjectBreadcrumb(project);
  const form = useRateCardForm(rates, project.currency, outboxRef);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rates' });
  const { submit } = useOutboxWrite('replaceRateCard', outboxRef);
  const freeRowCount = LIMITS.ratesPerProject - fields.length;

  function addTypes(types: string[]) {
    append(types.slice(0, freeRowCount).map((type) => ({ type, unit: 'sq_ft', rate: '' })));
  }

  async function saveRateCard(body: { rates: Rate[] }) {
    const result = await submit(
      { id: project.id, body },
      {
        title: 'Rate card',
        subtitle: project.name,
        targetIds: [project.id],
        formRoute: { name: 'RateCard', params: { projectId: project.id } },
        formValues: form.getValues(),
      },
    );
    if (result.status === 'refused') return applyFieldErrors(form, result.error);
    showWriteToast(result, 'Rate card saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title="Rate card"
      subtitle={project.name}
      breadcrumbs={[breadcrumb]}
      submitButton={{ label: 'Save rate card', onPress: form.handleSubmit(saveRateCard) }}
    >
      <Text color="muted">Rates price each approved recce. The recce form offers these types, without prices.</Text>
      <UnlistedTypesNotice projectId={project.id} form={form} onAdd={addTypes} />
      <Card isFlush>
        {fields.map((field, index) => (
          <RateFields
            key={field.id}
            form={form}
            index={index}
            currency={project.currency}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          label="Add element type"
          icon="add"
          variant="ghost"
          disabledReason={freeRowCount > 0 ? null : `A rate card holds at most ${LIMITS.ratesPerProject} types.`}
          onPress={() => addTypes([''])}
          className="m-1"
        />
      </Card>
    </FormScreen>
  );
}
