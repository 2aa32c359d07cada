import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/ChoiceRows';
import { normaliseRights } from '@/domain/grants';
import { hasRight, type Right, RIGHT_LABELS } from '@/domain/rights';
import { useMember } from '@/services/session/hooks';

import { RIGHT_DESCRIPTIONS, type RightGroup } from './rightGroups';

type RightGroupCardProps = {
  group: RightGroup;
  /** Every right of the role, including those of other groups. */
  rights: Right[];
  onChange: (rights: Right[]) => void;
  isDisabled: boolean;
};

export function RightGroupCard({ group, rights, onChange, isDisabled }: RightGroupCardProps) {
  const member = useMember();
  const checkedCount = group.rights.filter((right) => rights.includes(right)).length;

  function setRight(right: Right, isChecked: boolean) {
    onChange(isChecked ? normaliseRights([...rights, right]) : rights.filter((otherRight) => otherRight !== right));
  }

  return (
    <Card isFlush title={group.title} accessory={`${checkedCount} of ${group.rights.length}`}>
      <View role="group" aria-label={group.title} className="pb-2">
        {group.rights.map((right) => (
          <CheckboxRow
            key={right}
            label={RIGHT_LABELS[right]}
            description={RIGHT_DESCRIPTIONS[right]}
            isChecked={rights.includes(right)}
            isDisabled={isDisabled || !hasRight(member, right)}
            onChange={(isChecked) => setRight(right, isChecked)}
            className="px-4 hover:bg-subtle"
          />
        ))}
      </View>
    </Card>
  );
}
