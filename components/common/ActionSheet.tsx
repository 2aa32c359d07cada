import { ScrollView } from 'react-native';

import type { Action } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useDisclosure } from './useDisclosure';

/** Falsy entries are skipped, so an action can be written as `canEdit && { … }`. */
export type ActionList = readonly (Action | false | null | undefined)[];

export function compactActions(actions: ActionList = []): Action[] {
  return actions.filter((action): action is Action => Boolean(action));
}

type ActionSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> & { actions: ActionList };

function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: Action) {
    sheetProps.onClose();
    // iOS cannot present a picker or another modal until this modal has been unmounted.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <Sheet {...sheetProps} isFlush>
      <ScrollView contentContainerClassName="pb-3">
        {compactActions(actions).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.disabledReason}
            icon={action.icon}
            hasChevron={false}
            isDestructive={action.isDestructive}
            isDisabled={Boolean(action.disabledReason)}
            onPress={() => runAction(action)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

type OverflowMenuProps = { title: string; actions: ActionList; accessibilityLabel?: string };

/** Renders nothing when `actions` is empty. */
export function OverflowMenu({ title, actions, accessibilityLabel = 'More actions' }: OverflowMenuProps) {
  const menu = useDisclosure();
  if (compactActions(actions).length === 0) return null;
  return (
    <>
      <IconButton icon="more" label={accessibilityLabel} onPress={menu.open} />
      <ActionSheet isOpen={menu.isOpen} onClose={menu.close} title={title} actions={actions} />
    </>
  );
}
