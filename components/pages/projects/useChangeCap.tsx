import type { Action } from '@/components/common/Button';
import { useDisclosure } from '@/components/common/useDisclosure';
import type { Project } from '@/domain/api/projects';
import { useHasRight } from '@/services/session/hooks';

import { ChangeCapSheet } from './blocks/ChangeCapSheet';
import { getClosedReason } from './disabledReasons';

/** Returns the action and the sheet that it opens, which the caller renders. */
export function useChangeCap(project: Project) {
  const { isOpen, open, close } = useDisclosure();
  const action: Action | false = useHasRight('budget.edit') && {
    label: 'Change cap',
    icon: 'money',
    disabledReason: getClosedReason(project),
    onPress: open,
  };
  return { action, sheet: isOpen && <ChangeCapSheet project={project} onClose={close} /> };
}
