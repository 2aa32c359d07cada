import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { showWriteToast } from '@/components/common/toasts';
import type { Site } from '@/domain/api/sites';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';

import { describeBatchWrite, type SiteBatch } from './siteBatch';
import { NO_ASSIGNMENT, toAssignedId, useAssignmentOptions } from './useAssignmentOptions';

const UNCHANGED_OPTION = { value: 'unchanged', label: 'Leave as it is' };

type AssignSheetProps = {
  batch: SiteBatch;
  /** The batch's only site, whose assignment is preselected. */
  site?: Site;
  onClose: () => void;
  onDone: () => void;
};

export function AssignSheet({ batch, site, onClose, onDone }: AssignSheetProps) {
  const options = useAssignmentOptions(batch.projectId);
  const { submit, isSubmitting } = useOutboxWrite('assignSites');
  const [assignment, setAssignment] = useState<Partial<Pick<Site, 'assigneeId' | 'vendorId'>>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const leadingOptions = site ? [] : [UNCHANGED_OPTION];

  function getFieldProps(field: keyof typeof assignment) {
    const assignedId = assignment[field] === undefined ? site?.[field] : assignment[field];
    return {
      value: assignedId === undefined ? UNCHANGED_OPTION.value : (assignedId ?? NO_ASSIGNMENT),
      onChange(value: string) {
        setErrorMessage(undefined);
        setAssignment({ ...assignment, [field]: value === UNCHANGED_OPTION.value ? undefined : toAssignedId(value) });
      },
    };
  }

  async function saveAssignment() {
    const body = { ...batch.selection, ...assignment };
    const result = await submit({ id: batch.projectId, body }, describeBatchWrite('Assignment', batch));
    if (result.status === 'refused') return setErrorMessage(result.error.message);
    showWriteToast(result, `Assignment saved for ${batch.label}`);
    onDone();
  }

  const footer = (
    <Button
      label="Save assignment"
      isDisabled={assignment.assigneeId === undefined && assignment.vendorId === undefined}
      isLoading={isSubmitting}
      onPress={saveAssignment}
      className="grow"
    />
  );

  return (
    <Sheet isOpen onClose={onClose} title={`Assign ${batch.label}`} subtitle={batch.description} footer={footer}>
      <SelectField
        label="Assignee"
        placeholder={site?.assigneeName ?? undefined}
        options={[...leadingOptions, ...options.assigneeOptions]}
        {...getFieldProps('assigneeId')}
      />
      <SelectField
        label="Vendor"
        placeholder={site?.vendorName ?? undefined}
        options={[...leadingOptions, ...options.vendorOptions]}
        onEndReached={options.fetchMoreVendors}
        {...getFieldProps('vendorId')}
      />
      <ErrorNotice message={errorMessage ?? options.error?.message} />
    </Sheet>
  );
}
