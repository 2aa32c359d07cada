import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { FormChipsField, FormMultiSelectField } from '@/components/common/FormFields';
import type { AccessFormValues } from '@/components/pages/stakeholders/accessForm';
import type { ScopeOptions } from '@/domain/api/memberships';
import { useMember } from '@/services/session/hooks';

const ALL_ANSWER = { value: 'all', label: 'All projects' };
const CHOSEN_ANSWER = { value: 'chosen', label: 'Chosen projects' };

export function ProjectQuestion({ projects }: Pick<ScopeOptions, 'projects'>) {
  const member = useMember();
  const form = useFormContext<AccessFormValues>();
  const answer = useWatch({ control: form.control, name: 'projectAnswer' });

  return (
    <Card>
      <FormChipsField
        form={form}
        name="projectAnswer"
        label="Which projects can they see?"
        options={member.projectIds.length === 0 ? [ALL_ANSWER, CHOSEN_ANSWER] : [CHOSEN_ANSWER]}
        hint={answer === 'all' ? 'Every client’s projects, including those that are created later.' : undefined}
      />
      {answer === 'chosen' && (
        <FormMultiSelectField
          form={form}
          name="projectIds"
          label="Projects"
          options={projects.map(({ id, name, client }) => ({ value: id, label: name, description: client }))}
          emptyMessage="There are no projects yet."
        />
      )}
    </Card>
  );
}
